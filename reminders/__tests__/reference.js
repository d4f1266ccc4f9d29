// The rules of docs/reminders.md, written the slow and plain way.
export const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

const hourOf = (time) => new Date(time).getHours();
export const dateOf = (time) => new Date(time).toDateString();

function lastTimeAt(hour, before) {
  let time = before - (before % HOUR);
  while (hourOf(time) !== hour) time -= HOUR;
  return time;
}

export const exactTimeOf = ({ deadline, offset }) => deadline - offset * MINUTE;

export function ringTime(project) {
  if (project.offset === null) return null;
  const exact = exactTimeOf(project);
  if (project.offset < 1440 || (hourOf(exact) >= 7 && hourOf(exact) <= 21)) return exact;
  return [lastTimeAt(9, exact), lastTimeAt(18, exact)].find((time) => time > Date.now()) ?? exact;
}

/** Every summary of the next fortnight, for `projects` that are open and have a reminder. */
export function summariesOf(projects) {
  const summaries = [];
  for (let day = 0; day < 14; day++) {
    const morning = new Date();
    morning.setDate(morning.getDate() + day);
    const at = morning.setHours(8, 0, 0, 0);
    const count = (isCounted) => projects.filter(({ deadline }) => isCounted(deadline)).length;
    const isDue = (deadline) => deadline >= at && deadline <= at + 24 * HOUR;
    const title = [
      [count((deadline) => isDue(deadline) && dateOf(deadline) === dateOf(at)), 'due today'],
      [
        count((deadline) => isDue(deadline) && dateOf(deadline) !== dateOf(at)),
        'due after midnight',
      ],
      [count((deadline) => deadline < at && deadline >= at - 72 * HOUR), 'overdue'],
    ]
      .flatMap(([number, words]) => (number > 0 ? `${number} ${words}` : []))
      .join(', ');
    if (title && at > Date.now()) summaries.push({ at, title, date: dateOf(at) });
  }
  return summaries;
}
