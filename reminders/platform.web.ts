export { createBrowserReminders as createReminderPlatform } from './browser';
