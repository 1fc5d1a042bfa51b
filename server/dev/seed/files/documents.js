import { PDFDocument, rgb, StandardFonts } from 'pdf-lib';

const textColor = rgb(0.06, 0.15, 0.25);
const accentColor = rgb(0.04, 0.37, 0.76);

/** Returns an A4 PDF. Each page is `{title, lines, drawFigure?}`. */
async function createPdf(pages) {
  const document = await PDFDocument.create();
  const font = await document.embedFont(StandardFonts.Helvetica);
  const boldFont = await document.embedFont(StandardFonts.HelveticaBold);
  for (const { title, lines, drawFigure } of pages) {
    const page = document.addPage();
    page.setFont(font);
    page.setFontColor(textColor);
    page.drawText('Northwind Facilities', { x: 60, y: 780, size: 11, color: accentColor });
    page.drawText(title, { x: 60, y: 745, size: 24, font: boldFont });
    page.drawText(lines.join('\n'), { x: 60, y: 710, size: 12, lineHeight: 22 });
    drawFigure?.(page);
  }
  return document.save();
}

function drawRoof(page) {
  page.drawRectangle({
    x: 60,
    y: 330,
    width: 475,
    height: 320,
    borderColor: textColor,
    borderWidth: 2,
  });
  for (let index = 0; index < 12; index += 1) {
    const position = { x: 90 + (index % 4) * 80, y: 380 + Math.floor(index / 4) * 85 };
    page.drawRectangle({ ...position, width: 70, height: 55, color: accentColor });
  }
  page.drawCircle({ x: 490, y: 375, size: 14, color: rgb(0.77, 0.21, 0.34) });
  page.drawText('Drain', { x: 475, y: 345, size: 12 });
}

export const createRoofPlan = () =>
  createPdf([
    {
      title: 'North depot: roof plan',
      lines: ['14 Foundry Road', 'Access by the north ladder. Clip on before you leave the hatch.'],
    },
    { title: 'Drainage', lines: ['The drain is in the south-east corner.'], drawFigure: drawRoof },
  ]);

export const createSafetyBriefing = () =>
  createPdf([
    {
      title: 'Winter safety briefing',
      lines: [
        '1. No roof work in ice or in wind above 40 km/h.',
        '2. Two people for every ladder over 4 m.',
        '3. Tell the team when you arrive and when you leave.',
      ],
    },
  ]);

export const createContract = () =>
  createPdf([
    {
      title: 'Warehouse 3 maintenance',
      lines: ['Client: Harbor Logistics', 'Services: maintenance and energy', 'Term: 12 months'],
    },
  ]);

export const createMeterReadings = () =>
  [
    'Site,October,November,December',
    'North depot,4278.3,4456.4,4634.4',
    'Harbor warehouse 3,1070.4,1114.9,1159.5',
    'Mill Street substation,345.1,359.5,373.8',
  ].join('\r\n');
