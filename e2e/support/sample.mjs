import { inDays, inMinutes } from './fixtures.mjs';

const endOfDay = (days) => inMinutes(days * 1440 + 839);
const reminderOffsetMin = 1440;

export const SAMPLE = [
  {
    name: 'Pitch deck',
    clientName: 'Redwood Labs',
    category: 'Design',
    priority: 'high',
    deadline: inMinutes(-2460),
  },
  {
    name: 'Checkout bug fixes',
    clientName: 'Northwind',
    category: 'Development',
    priority: 'urgent',
    deadline: endOfDay(0),
  },
  {
    name: 'Dinner menu',
    clientName: 'Harbor Bistro',
    category: 'Design',
    deadline: inMinutes(1560),
  },
  {
    name: 'Logo redesign',
    clientName: 'Acme Studio',
    category: 'Design',
    priority: 'high',
    deadline: endOfDay(3),
    notes: 'Three concepts, one round of changes.',
    reminderOffsetMin,
  },
  {
    name: 'Thesis chapter 4',
    clientName: 'University',
    category: 'Writing',
    priority: 'high',
    deadline: inDays(9),
  },
  {
    name: 'Acme newsletter',
    clientName: 'Acme Studio',
    category: 'Marketing',
    priority: 'urgent',
    deadline: inDays(22),
  },
  {
    name: 'Portfolio update',
    category: 'Personal',
    deadline: inDays(29),
    notes: 'Before publishing, ask if the Acme work can be shown with the numbers left in.',
  },
  {
    name: 'Business cards',
    clientName: 'Acme Studio',
    category: 'Design',
    deadline: endOfDay(-19),
    completed: true,
  },
  {
    name: 'Old brochure',
    clientName: 'Northwind',
    category: 'Design',
    deadline: endOfDay(-40),
    trashed: true,
  },
];
