import { parseISO } from 'date-fns';
import { formatCount } from '../../../components/format/formatCount.js';
import { formatShortDate } from '../../../components/format/formatRecentTime.js';

const axisSteps = [1, 2, 3, 4, 5, 6, 8, 10];
const minimumAxisMaximum = 10;

const getTotal = ({ changeCount, messageCount }) => changeCount + messageCount;

/** Omits the year, which a 30-day period does not need. */
export function formatActivityDate({ date }, { languageTag }) {
  const day = parseISO(date);
  return formatShortDate(day, { languageTag, now: day });
}

/** Returns the round number at the top of the chart's axis. */
export function getAxisMaximum(days) {
  const peak = Math.max(minimumAxisMaximum, ...days.map(getTotal));
  const magnitude = 10 ** Math.floor(Math.log10(peak));
  return magnitude * axisSteps.find((step) => step * magnitude >= peak);
}

function sumActivity(days) {
  return {
    changeCount: days.reduce((sum, day) => sum + day.changeCount, 0),
    messageCount: days.reduce((sum, day) => sum + day.messageCount, 0),
  };
}

export function describeCounts({ changeCount, messageCount }) {
  return `${formatCount(changeCount, 'change')} and ${formatCount(messageCount, 'message')}`;
}

/** Returns the chart's text alternative. */
export function describeActivity(days, timeContext) {
  const totals = sumActivity(days);
  if (getTotal(totals) === 0) return `No activity in the last ${days.length} days.`;
  const busiestDay = days.reduce((busiest, day) =>
    getTotal(day) > getTotal(busiest) ? day : busiest,
  );
  const date = formatActivityDate(busiestDay, timeContext);
  return `${describeCounts(totals)} in the last ${days.length} days. The busiest day was ${date}.`;
}
