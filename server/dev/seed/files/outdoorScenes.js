import {
  drawCircle,
  drawCloud,
  drawGradient,
  drawLine,
  drawPath,
  drawRect,
  drawSun,
  drawTree,
  repeatShape,
} from './shapes.js';

function drawSolarPanel([x, y], scale) {
  const shapes = [
    drawPath('M-4 74h132l22-16h-128z', '#102640', 'opacity=".22"'),
    drawLine('M14 60v14M112 60v14M128 4v56', '#5d6b7d', 3),
    drawPath('M22 0h110l-14 62h-118z', '#183d7c'),
    drawPath('M62 0h30l-44 62h-30z', '#fff', 'opacity=".14"'),
    repeatShape(4, (index) =>
      drawLine(`M${44 + index * 22} 0L${23.6 * (index + 1)} 62`, '#8fb4ea', 0.8),
    ),
    drawLine('M14.7 20.7h112.6M7.3 41.3h115.4', '#8fb4ea', 0.8),
    drawLine('M22 0h110l-14 62h-118z', '#eef3fa', 2.5),
  ];
  return `<g transform="translate(${x} ${y}) scale(${scale})">${shapes.join('')}</g>`;
}

export const drawSolarRoof = () => [
  drawGradient([0, 0, 400, 170], ['#4f9be8', '#d9eefc']),
  drawSun([318, 52], '#fff3c4'),
  drawCloud([50, 66], 1),
  drawCloud([190, 92], 0.55),
  repeatShape(14, (index) => drawRect([index * 29, 106 + ((index * 37) % 34), 25, 70], '#9dbfdf')),
  drawGradient([0, 156, 400, 144], ['#b5bfcb', '#7f8c9c']),
  drawRect([0, 148, 400, 9], '#e6ebf1'),
  repeatShape(4, (index) => drawSolarPanel([14 + index * 95, 140], 0.64)),
  repeatShape(2, (index) => drawSolarPanel([30 + index * 174, 190], 1.24)),
];

export const drawDepot = () => [
  drawGradient([0, 0, 400, 230], ['#f3a879', '#fde8c4']),
  drawSun([62, 84], '#fff6dc'),
  drawCloud([290, 58], 0.9),
  drawPath('M0 170q70-44 150-10t250-22v100h-400z', '#dba98a'),
  drawGradient([0, 226, 400, 74], ['#7d8593', '#555e6d']),
  drawPath('M66 228v-104l134-52 134 52v104z', '#a9533a'),
  repeatShape(11, (index) => drawLine(`M66 ${130 + index * 9}h268`, '#8f432f', 0.7)),
  drawLine('M56 128l144-56 144 56', '#39445a', 9, 'stroke-linejoin="round"'),
  drawCircle([200, 112, 14], '#ffe2a1', 'stroke="#f6efe4" stroke-width="3"'),
  drawLine('M186 112h28M200 98v28', '#f6efe4', 2),
  drawRect([90, 152, 96, 76], '#e9edf2'),
  repeatShape(8, (index) => drawLine(`M90 ${160 + index * 9}h96`, '#bcc6d2', 1)),
  drawGradient([214, 152, 96, 76], ['#2a3345', '#d9a95f']),
  drawRect([214, 152, 96, 16], '#e9edf2'),
  drawPath('M226 228v-22h8v-18h24v18h14v22z', '#8b5e33'),
  drawPath('M214 228h96l56 72h-170z', '#ffd98a', 'opacity=".2"'),
  drawLine('M90 234l-46 66M186 234l-8 66', '#f6cf57', 3),
  drawTree([30, 230], 1.5, '#47705c'),
  drawTree([370, 230], 1.8, '#3c6452'),
];

const containerColors = ['#d9583f', '#f2b544', '#1f8f86', '#3b78d4', '#eef3fa'];

export const drawHarbor = () => [
  drawGradient([0, 0, 400, 206], ['#31498f', '#b487b5', '#ffcf9e']),
  drawSun([84, 176], '#fff0c9'),
  drawGradient([0, 204, 400, 96], ['#3f6ba6', '#16305e']),
  repeatShape(8, (index) =>
    drawRect(
      [62 - index * 3 + (index % 2) * 14, 212 + index * 10, 36 + index * 4, 2],
      '#ffdcae',
      'opacity=".55"',
    ),
  ),
  drawLine(
    'M318 206v-150M356 206v-150M170 74h222M318 160l38-42-38-44M337 28l-150 46M337 28l50 46M318 56l19-28 19 28',
    '#222f57',
    4,
  ),
  drawLine('M226 74v30M246 74v30', '#222f57', 1.2),
  drawRect([218, 104, 36, 17], '#f2b544'),
  repeatShape(13, (index) =>
    drawRect(
      [148 + (index % 5) * 37, 178 - Math.floor(index / 5) * 18, 35, 16.5],
      containerColors[(index * 3 + Math.floor(index / 5)) % 5],
    ),
  ),
  drawRect([340, 146, 40, 50], '#eef3fa'),
  drawLine('M345 156h32M345 168h32', '#31498f', 4, 'stroke-dasharray="6 2.5"'),
  drawPath('M116 190h28l4 6h244v34h-250z', '#1b2444'),
  drawPath('M137 223h255v7h-250z', '#c4473a'),
];

export const drawReservoir = () => [
  drawGradient([0, 0, 400, 200], ['#8fc3ee', '#f1f7fb']),
  drawCloud([30, 56], 0.8),
  drawPath('M0 160l70-70 50 44 76-82 84 90 50-40 70 62v40h-400z', '#8aa6c9'),
  drawPath('M196 52l32 34-20-6-12 14-12-13-16 1zM70 90l22 19-14-2-8 8-7-8-11 1z', '#fff'),
  drawPath('M0 186q110-44 210-10t190-16v60h-400z', '#5f8f8a'),
  drawGradient([0, 196, 400, 104], ['#8cc4de', '#2c6f9f']),
  repeatShape(9, (index) =>
    drawRect([(index * 83) % 240, 208 + index * 9, 46, 1.5], '#fff', 'opacity=".45"'),
  ),
  drawPath('M170 300q50-76 230-92v92z', '#f3f8fc'),
  drawLine(
    'M282 244l8-84M328 244l-8-84M286 202h38M286 202l42 42M324 202l-42 42M290 162l34 40M320 162l-34 40',
    '#44546b',
    2.5,
  ),
  drawGradient([278, 114, 54, 48], ['#19a096', '#007169'], 'rx="5"'),
  drawPath('M272 116l33-20 33 20z', '#39445a'),
  drawTree([366, 262], 1.5, '#2f5d50'),
  drawTree([248, 282], 1.1, '#3c7060'),
];

export const drawMarquee = () => [
  drawGradient([0, 0, 400, 210], ['#6db6f2', '#e6f5fd']),
  drawCloud([296, 110], 0.9),
  drawPath('M0 190q120-46 230-8t170-14v60h-400z', '#8cc48b'),
  drawGradient([0, 206, 400, 94], ['#7dbb68', '#48914f']),
  drawTree([38, 222], 1.9, '#37785a'),
  drawTree([366, 220], 1.5, '#37785a'),
  drawRect([92, 166, 216, 82], '#f7f3ea'),
  drawPath('M200 170q-12 50-48 78h96q-36-28-48-78z', '#5b4a55'),
  repeatShape(8, (index) =>
    drawPath(`M200 84L${80 + index * 30} 166a15 12 0 0 0 30 0z`, index % 2 ? '#fff' : '#d24a62'),
  ),
  drawLine('M200 86v-22', '#44546b', 2),
  drawPath('M201 63l20 7-20 7z', '#f2b544'),
  drawLine('M0 22h400', '#fff', 1.5),
  repeatShape(15, (index) =>
    drawPath(`M${2 + index * 27} 22h20l-10 22z`, containerColors[index % 5]),
  ),
];
