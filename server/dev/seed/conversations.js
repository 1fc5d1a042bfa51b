const HOUR = 60;
const DAY = 24 * HOUR;

/**
 * `author` and each `@name` in `text` are keys of `people`. Options: `files` (keys of
 * `fileGenerators`), `replyTo` (the start of an earlier text), `reactions` (people by emoji), `row`
 * (`[table name, row index]`, for a comment) and `unreadBy` (people).
 */
const defineMessage = (minutesAgo, author, text, options) => ({
  minutesAgo,
  author,
  text,
  ...options,
});

const northDepotVisit = ['Visits', 0];
const substationVisit = ['Visits', 2];
const unreadBy = ['anna'];

export const siteVisitsMessages = [
  defineMessage(
    6 * DAY + 9,
    'anna',
    'Happy new week, everyone. All visits for this month are in the table.',
  ),
  defineMessage(6 * DAY + 8, 'anna', 'Please read this before any roof work.', {
    files: ['Safety briefing.pdf'],
    reactions: { '✅': ['marco', 'priya', 'tom'] },
  }),
  defineMessage(3 * DAY + 50, 'tom', 'Last quarter’s readings, for comparison.', {
    files: ['Meter readings Q4.csv'],
  }),
  defineMessage(3 * DAY + 20, 'marco', 'Not a bad office today', {
    files: ['Hilltop reservoir.jpg'],
    reactions: { '❤️': ['anna', 'priya'], '😮': ['tom'] },
  }),
  defineMessage(3 * DAY + 19, 'marco', 'The track is icy, so take the 4×4 next time.'),
  defineMessage(
    DAY + 95,
    'priya',
    'The grid operator wants 48 hours’ notice. @anna can you request the permit?',
    { row: substationVisit, files: ['Switchboard.jpg'] },
  ),
  defineMessage(DAY + 70, 'anna', 'Requested. They will confirm by tomorrow.', {
    row: substationVisit,
  }),
  defineMessage(DAY + 42, 'marco', 'Today’s round: depot, quay and the leaking valve.', {
    files: ['North depot.jpg', 'East Quay.jpg', 'Inlet valve.jpg'],
  }),
  defineMessage(DAY + 30, 'anna', '@marco does the valve need replacing?'),
  defineMessage(DAY + 26, 'marco', 'No, a new seal was enough.', {
    replyTo: '@marco does the valve',
    reactions: { '🙏': ['anna'] },
  }),
  defineMessage(58, 'marco', 'The long ladder is in van 2.', { row: northDepotVisit }),
  defineMessage(55, 'anna', 'Thanks, I will pick it up on the way.', { row: northDepotVisit }),
  defineMessage(48, 'marco', 'Who is at North depot today?'),
  defineMessage(46, 'anna', 'I am, arriving within the hour.'),
  defineMessage(16, 'priya', 'Photos from the roof', {
    files: ['Solar panels.jpg', 'Pressure gauge.jpg'],
    reactions: { '👍': ['marco', 'tom'] },
    unreadBy,
  }),
  defineMessage(14, 'tom', '@anna drain is on page 2', { files: ['Roof plan.pdf'], unreadBy }),
  defineMessage(9, 'priya', 'Found it. It is full of leaves again.', {
    replyTo: '@anna drain',
    unreadBy,
  }),
  defineMessage(8, 'priya', 'Clearing it now.', { unreadBy }),
];

export const harborLogisticsMessages = [
  defineMessage(
    2 * DAY + 40,
    'jonas',
    'The ship is in until Thursday, so please use the east gate.',
    { files: ['East Quay.jpg'] },
  ),
  defineMessage(2 * DAY + 31, 'anna', 'Will do. I have told the team.', {
    reactions: { '👍': ['jonas'] },
  }),
  defineMessage(DAY + 15, 'anna', '@maria the final version is with your legal team.'),
  defineMessage(95, 'maria', 'Contract is signed, @anna', {
    files: ['Warehouse 3 contract.pdf'],
    unreadBy,
  }),
];

export const expensesMessages = [
  defineMessage(2 * DAY + 12, 'lena', 'Please add your receipts by the 25th.'),
  defineMessage(2 * DAY + 5, 'tom', 'Mine are in, apart from one parking ticket.', {
    reactions: { '🙏': ['lena'] },
  }),
];

export const depotRenovationMessages = [
  defineMessage(4 * DAY + 35, 'omar', 'The east bay is empty and swept.', {
    files: ['North depot.jpg'],
    reactions: { '👍': ['lena', 'marco'] },
  }),
  defineMessage(4 * DAY + 10, 'lena', 'Good work. @marco the roof survey can start tomorrow.'),
];

export const openDayMessages = [
  defineMessage(5 * DAY + 25, 'priya', 'This is the marquee that Canopy & Co offer.', {
    files: ['Marquee.jpg'],
    reactions: { '❤️': ['anna', 'omar'] },
  }),
  defineMessage(94 * HOUR, 'omar', 'Caterer confirmed for 120'),
];
