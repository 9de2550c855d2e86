export const SCENE_WIDTH = 720;
export const SCENE_HEIGHT = 960;

const HEAD_CENTER_Y = 440;

function drawFigure(index: number, faceCount: number): string {
  const centerX = (SCENE_WIDTH * (index + 0.5)) / faceCount;
  const scale = Math.min(1, 1.3 / faceCount);
  return `<g fill="#5A636B" transform="translate(${centerX} ${HEAD_CENTER_Y}) scale(${scale})">
    <ellipse rx="136" ry="176"/>
    <path d="M-300 480a300 272 0 0 1 600 0V2000H-300Z"/>
  </g>`;
}

/** An SVG picture of what the front camera sees: one figure for each face. */
export function drawCameraScene(faceCount: number): string {
  const figures = Array.from({ length: faceCount }, (_, index) =>
    drawFigure(index, faceCount),
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SCENE_WIDTH}" height="${SCENE_HEIGHT}">
    <rect width="100%" height="100%" fill="#2B2F33"/>
    ${figures.join('')}
  </svg>`;
}
