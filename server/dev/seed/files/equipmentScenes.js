import { drawCircle, drawGradient, drawLine, drawPath, drawRect, repeatShape } from './shapes.js';

function drawTiledWall(colors) {
  const joints = repeatShape(8, (index) => `M0 ${index * 50}h400M${index * 50} 0v300`);
  return drawGradient([0, 0, 400, 300], colors) + drawLine(joints, '#fff', 1.5, 'opacity=".3"');
}

function drawPipe(y, colors) {
  const drawFlange = (index) =>
    drawGradient([66 + index * 250, y - 12, 18, 68], colors, 'rx="4" stroke="#0003"');
  return (
    drawRect([0, y + 44, 400, 14], '#000', 'opacity=".1"') +
    drawGradient([0, y, 400, 44], colors) +
    repeatShape(2, drawFlange)
  );
}

export const drawGauge = () => [
  drawTiledWall(['#e9e2d2', '#c9bfa8']),
  drawGradient([188, 176, 24, 44], ['#8a6a2c', '#e2bd6b']),
  drawPipe(214, ['#2c7f70', '#63bba7', '#2c7f70', '#1b564c']),
  drawCircle([206, 114, 80], '#000', 'opacity=".12"'),
  drawCircle([200, 106, 80], '#46536a'),
  drawCircle([200, 106, 70], '#fdfdfb', 'stroke="#c3ccd8" stroke-width="5"'),
  drawLine('M156 106a44 44 0 0 1 66-38', '#2fa37f', 6),
  drawLine('M238 84a44 44 0 0 1 0 44', '#d9453f', 6),
  repeatShape(25, (index) =>
    drawLine(
      `M200 44v${index % 4 ? 5 : 10}`,
      '#27324a',
      index % 4 ? 1 : 2.2,
      `transform="rotate(${index * 10 - 120} 200 106)"`,
    ),
  ),
  drawPath('M196 120l4-68 4 68z', '#c9344f', 'transform="rotate(42 200 106)"'),
  drawCircle([200, 106, 7], '#27324a'),
];

export const drawValve = () => [
  drawTiledWall(['#cfdcea', '#9db2c9']),
  drawPipe(128, ['#2a5fb0', '#78a8ea', '#2a5fb0', '#193c75']),
  drawCircle([200, 150, 50], '#1e4788'),
  drawCircle([207, 160, 76], 'none', 'stroke="#000" stroke-width="16" opacity=".14"'),
  repeatShape(5, (index) =>
    drawLine('M200 150q14-40 0-76', '#b92f36', 11, `transform="rotate(${index * 72} 200 150)"`),
  ),
  drawCircle([200, 150, 76], 'none', 'stroke="#d8423f" stroke-width="17"'),
  drawLine('M128 124a76 76 0 0 1 60-50', '#ff9a8c', 4, 'stroke-linecap="round"'),
  drawCircle([200, 150, 20], '#d8423f'),
  drawPath('M200 138l10 6v12l-10 6-10-6v-12z', '#e9c877'),
];

function drawBreaker(index) {
  const x = 118 + (index % 7) * 24;
  const y = 112 + Math.floor(index / 7) * 70;
  const isTripped = index === 9;
  return (
    drawRect([x, y, 21, 52], '#f7f9fc', 'rx="2"') +
    drawRect([x + 5, y + 13, 11, 28], '#c3ccd8') +
    drawRect(
      [x + 3, y + (isTripped ? 30 : 13), 15, 11],
      isTripped ? '#d8423f' : '#27324a',
      'rx="2"',
    )
  );
}

export const drawSwitchboard = () => [
  drawTiledWall(['#5d8f95', '#35606b']),
  repeatShape(3, (index) => drawRect([150 + index * 44, 0, 12, 300], '#a9b5c2')),
  drawRect([100, 42, 216, 232], '#000', 'rx="10" opacity=".18"'),
  drawGradient([92, 32, 216, 232], ['#e6ebf1', '#b9c4d1'], 'rx="10"'),
  drawRect([108, 102, 184, 144], '#39445a', 'rx="5"'),
  repeatShape(14, drawBreaker),
  repeatShape(3, (index) =>
    drawCircle(
      [126 + index * 28, 68, 9],
      ['#35c28a', '#35c28a', '#f2a52f'][index],
      'stroke="#56637a" stroke-width="3"',
    ),
  ),
  drawPath(
    'M262 48l24 42h-48z',
    '#f8cf3f',
    'stroke="#27324a" stroke-width="3" stroke-linejoin="round"',
  ),
  drawPath('M265 60l-10 16h6l-3 11 11-16h-6z', '#27324a'),
];
