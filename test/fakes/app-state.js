import { Alert, AppState, Platform } from 'react-native';

const listeners = new Set();

/** The system alerts that are on screen, the top one last. */
export const alerts = [];

/** Android then runs no timer, and drops any alert without an answer. */
export const isPaused = () => Platform.OS === 'android' && AppState.currentState !== 'active';

export function changeAppState(state) {
  AppState.currentState = state;
  [...listeners].forEach((listener) => listener(state));
}

/** As a new process finds them: in the foreground, with no listener and no alert. */
export function resetAppState() {
  AppState.currentState = 'active';
  listeners.clear();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  alerts.length = 0;
  jest.spyOn(Alert, 'alert').mockImplementation((title, message, buttons, options) => {
    if (!isPaused()) alerts.push({ title, message, buttons, ...options });
  });
}
