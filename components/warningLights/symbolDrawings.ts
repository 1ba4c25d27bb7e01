/** SVG path data on a 24 by 24 grid. `outline` is stroked and `solid` is filled. */
export interface SymbolDrawing {
  outline: string;
  solid?: string;
}

function drawCircle(centerX: number, centerY: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${centerX - radius} ${centerY}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

/** Round line caps turn a zero-length segment into a dot. */
function drawDots(...points: [number, number][]): string {
  return points.map(([x, y]) => `M${x} ${y}h.01`).join('');
}

function drawDrop(tipX: number, tipY: number): string {
  return `M${tipX} ${tipY}c1 1.5 1.6 2.4 1.6 3.2a1.6 1.6 0 0 1-3.2 0c0-.8.6-1.7 1.6-3.2Z`;
}

// Drivers match a light by its shape, and the icon font has nothing faithful for these.

export const POWER_STEERING: SymbolDrawing = {
  outline: `${drawCircle(9.5, 12, 7.5)}M2.2 11h14.6M9.5 13v6.5M21.5 6v8${drawDots([21.5, 17.8])}`,
  solid: 'M4.5 11h10l-3.2 4H7.7Z',
};

export const TRANSMISSION_TEMPERATURE: SymbolDrawing = {
  outline: `${drawCircle(12, 12, 8)}M11.5 7.5V14M11.5 8.5H14M11.5 11.3H14`,
  solid:
    drawCircle(11.5, 15.3, 1.9) +
    'M10.4 1h3.2l.4 3h-4ZM10.4 23l-.4-3h4l-.4 3ZM1 10.4l3-.4v4l-3-.4ZM23 10.4v3.2l-3 .4v-4Z' +
    'M18.65 3.1l2.25 2.25-1.83 2.4-2.82-2.82ZM5.35 3.1l2.4 1.83-2.82 2.82L3.1 5.35Z' +
    'M20.9 18.65l-2.25 2.25-2.4-1.83 2.82-2.82ZM3.1 18.65l1.83-2.4 2.82 2.82-2.4 1.83Z',
};

export const GLOW_PLUGS: SymbolDrawing = {
  outline:
    'M1.5 7H5c3.5 0 5.5 3.2 5.5 6.3c0 2.5-1.1 4.2-2.7 4.2S5 15.8 5 13.3C5 10 8 7 12 7' +
    's7 3 7 6.3c0 2.5-1.2 4.2-2.8 4.2s-2.7-1.7-2.7-4.2C13.5 10.2 15.5 7 19 7h3.5',
};

export const PARTICULATE_FILTER: SymbolDrawing = {
  outline:
    'M1.5 10H5V6h14v4h3.5M1.5 14H5v4h14v-4h3.5' +
    drawDots(
      [8.5, 9.2],
      [12, 9.2],
      [15.5, 9.2],
      [10.25, 12],
      [13.75, 12],
      [8.5, 14.8],
      [12, 14.8],
      [15.5, 14.8],
    ),
};

export const EXHAUST_FLUID: SymbolDrawing = {
  outline:
    'M2 20q1.67-1.8 3.33 0t3.34 0t3.33 0t3.33 0t3.34 0T22 20' +
    drawDots([13, 8.5], [16.5, 7], [16.5, 10.5], [20, 5.5], [20, 9], [20, 12.5]),
  solid: `M2 5.5h5l3.5 2v2L7 11.5H2Z${drawDrop(12, 11.8)}`,
};

export const WATER_IN_FUEL: SymbolDrawing = {
  outline: 'M2.5 20V4h8v16M1.5 20h10M10.5 12h1.5q1 0 1 1v3.5a1.25 1.25 0 0 0 2.5 0V8.5L13 6',
  solid: `M2.5 10h8v10h-8Z${drawDrop(20.5, 3.5)}${drawDrop(20.5, 9.7)}${drawDrop(20.5, 15.9)}`,
};

export const HYDROGEN: SymbolDrawing = {
  outline: 'M15.5 13.3c.2-1.6 1.3-2.4 2.8-2.4s2.7 1 2.7 2.5c0 2.3-3.5 3.5-5.5 6.6h5.8',
  solid: 'M2.5 4h2.6v5.6h5V4h2.6v14h-2.6v-6h-5v6H2.5Z',
};

export const ELECTRIC_DRIVE: SymbolDrawing = {
  outline:
    'M3.5 17h-2v-3.5l3.5-1L8.5 6H17l3 6 2.5 1v4h-2M9 17h6M12.7 8.7v3' +
    `${drawDots([12.7, 14.3])}${drawCircle(6.2, 17.2, 2.1)}${drawCircle(17.8, 17.2, 2.1)}`,
};

export const DOOR_OPEN: SymbolDrawing = {
  outline:
    'M7.5 6c0-2.7 1.7-4 4.5-4s4.5 1.3 4.5 4v13c0 2-1.5 3-4.5 3s-4.5-1-4.5-3Z' +
    'M7.5 9.5 2.5 15M16.5 9.5l5 5.5',
  solid: 'M8 8q4-2 8 0l-1.5 3q-2.5-.9-5 0ZM9.7 16.5h4.6l.9 2.2q-3.2 1-6.4 0Z',
};

export const BULB_OUT: SymbolDrawing = {
  outline:
    'M10 6.9V3h4v3.9a6 6 0 1 1-4 0ZM12 9.5v3.3M1.5 12.5h2M20.5 12.5h2M12 21v1.5' +
    `M4.5 20l1.4-1.4M19.5 20l-1.4-1.4M4.5 5l1.4 1.4M19.5 5l-1.4 1.4${drawDots([12, 15.6])}`,
};
