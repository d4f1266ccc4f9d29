export { createBrowserDevice as createReminderDevice } from './browser';
