export { createPhoneDevice as createReminderDevice } from './phone';
