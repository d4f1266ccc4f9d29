export { createPhoneReminders as createReminderPlatform } from './phone';
