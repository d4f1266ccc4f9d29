// On a phone, a drag cancels the press beneath it without any help.
export { Fragment as IgnoreDragClicks } from 'react';
