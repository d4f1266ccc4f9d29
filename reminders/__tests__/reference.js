// The rules of docs/reminders.md, written the slow and plain way.
export const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

const hourOf = (time) => new Date(time).getHours();
const dateOf = (time) => new Date(time).toDateString();

function lastTimeAt(hour, before) {
  let time = before - (before % HOUR);
  while (hourOf(time) !== hour) time -= HOUR;
  return time;
}

export const exactTimeOf = ({ deadline, offset }) => deadline - offset * MINUTE;

const isByDay = (time) => hourOf(time) >= 7 && hourOf(time) <= 21;

/** The time that a write decides now. */
export function ringTime({ deadline, offset }) {
  if (offset === null) return null;
  const now = Date.now();
  const exact = exactTimeOf({ deadline, offset });
  if (deadline <= now || (exact > now && (offset <= 60 || isByDay(exact)))) return exact;
  const ahead = [4320, 1440, 60]
    .filter((minutes) => minutes <= offset)
    .map((minutes) => deadline - minutes * MINUTE)
    .flatMap((time) => (isByDay(time) ? time : [lastTimeAt(9, time), lastTimeAt(18, time)]))
    .filter((time) => time > now)
    .sort((a, b) => a - b);
  const lastResort = deadline - HOUR > now ? deadline - HOUR : deadline;
  return ahead.find((time) => time > now + 2 * HOUR) ?? ahead.at(-1) ?? lastResort;
}

/** Every summary of the next two months, for `projects` that are open. */
export function summariesOf(projects) {
  const summaries = [];
  for (let day = 0; day < 60; day++) {
    const morning = new Date();
    morning.setDate(morning.getDate() + day);
    const at = morning.setHours(8, 0, 0, 0);
    const callsForOne = ({ deadline, offset }) =>
      offset !== null && deadline >= at - 72 * HOUR && deadline <= at + 24 * HOUR;
    if (at <= Date.now() || !projects.some(callsForOne)) continue;
    const count = (isCounted) => projects.filter(({ deadline }) => isCounted(deadline)).length;
    const isDue = (deadline) => deadline >= at && deadline <= at + 24 * HOUR;
    const title = [
      [count((deadline) => isDue(deadline) && dateOf(deadline) === dateOf(at)), 'due today'],
      [
        count((deadline) => isDue(deadline) && dateOf(deadline) !== dateOf(at)),
        'due after midnight',
      ],
      [count((deadline) => deadline < at), 'overdue'],
    ]
      .flatMap(([number, words]) => (number > 0 ? `${number} ${words}` : []))
      .join(', ');
    summaries.push({ at, title });
  }
  return summaries;
}
