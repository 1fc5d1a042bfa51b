import sharp from 'sharp';

export function repeatShape(count, drawShape) {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

export function drawRect([x, y, width, height], fill, attributes = '') {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" ${attributes}/>`;
}

export function drawCircle([x, y, radius], fill, attributes = '') {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" ${attributes}/>`;
}

export function drawPath(commands, fill, attributes = '') {
  return `<path d="${commands}" fill="${fill}" ${attributes}/>`;
}

export function drawLine(commands, color, width, attributes = '') {
  return drawPath(commands, 'none', `stroke="${color}" stroke-width="${width}" ${attributes}`);
}

/** Draws a rectangle with a vertical gradient through `colors`. */
export function drawGradient(bounds, colors, attributes) {
  const id = `gradient${colors.join('').replaceAll('#', '')}`;
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>
    ${drawRect(bounds, `url(#${id})`, attributes)}`;
}

export function drawSun([x, y], color) {
  return repeatShape(3, (index) =>
    drawCircle([x, y, 24 + index * 16], color, `opacity="${index === 0 ? 1 : 0.22}"`),
  );
}

export function drawCloud([x, y], scale) {
  const outline = 'M0 0a14 14 0 0 1 6-27a22 22 0 0 1 41-8a17 17 0 0 1 26 12a12 12 0 0 1 3 23z';
  return drawPath(outline, '#fff', `opacity=".8" transform="translate(${x} ${y}) scale(${scale})"`);
}

export function drawTree([x, y], scale, color) {
  const shapes =
    drawRect([-2, -8, 4, 8], '#4a3a32') + drawPath('M0-52l13 24h-6l11 21h-36l11-21h-6z', color);
  return `<g transform="translate(${x} ${y}) scale(${scale})">${shapes}</g>`;
}

/** Renders shapes on a 400 × 300 canvas to a JPEG of 1200 × 900 pixels. */
export function renderScene(shapes) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 400 300">
    ${shapes.join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 88 }).toBuffer();
}
