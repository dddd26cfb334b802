import type { Photo } from '@/core/device';

const WIDTH = 960;
const HEIGHT = 960;

type Context = CanvasRenderingContext2D;

function fillRoundedRectangle(
  context: Context,
  color: string,
  [x, y, width, height, radius]: [number, number, number, number, number],
) {
  context.fillStyle = color;
  context.beginPath();
  context.roundRect(x, y, width, height, radius);
  context.fill();
}

/** Draws a head and shoulders in a square of 100 by 100 units. */
function drawPortrait(context: Context) {
  fillRoundedRectangle(context, '#C9D6DF', [0, 0, 100, 100, 0]);
  fillRoundedRectangle(context, '#D9A583', [43, 58, 14, 20, 4]);
  context.fillStyle = '#2F4B66';
  context.beginPath();
  context.ellipse(50, 100, 36, 26, 0, Math.PI, 0);
  context.fill();
  fillRoundedRectangle(context, '#3B2A22', [31, 18, 38, 36, 18]);
  fillRoundedRectangle(context, '#E8B996', [34, 28, 32, 39, 16]);
  fillRoundedRectangle(context, '#3B2A22', [41, 43, 3, 3, 2]);
  fillRoundedRectangle(context, '#3B2A22', [56, 43, 3, 3, 2]);
  fillRoundedRectangle(context, '#B5695A', [45, 56, 10, 2, 1]);
}

function drawSelfie(context: Context) {
  context.scale(WIDTH / 100, HEIGHT / 100);
  drawPortrait(context);
}

function drawIdentityCard(context: Context) {
  fillRoundedRectangle(context, '#6B5644', [0, 0, WIDTH, HEIGHT, 0]);
  fillRoundedRectangle(context, '#EEF2F4', [140, 265, 680, 430, 28]);
  context.fillStyle = '#27425C';
  context.font = 'bold 36px sans-serif';
  context.fillText('IDENTITY CARD · SPECIMEN', 176, 335);
  for (const [index, width] of [300, 220, 340, 180].entries()) {
    fillRoundedRectangle(context, '#A9B6C2', [430, 390 + index * 56, width, 22, 6]);
  }
  fillRoundedRectangle(context, '#CBD4DC', [176, 632, 608, 26, 6]);
  context.translate(176, 380);
  context.scale(2.2, 2.2);
  drawPortrait(context);
}

/** Draws a selfie for the front camera and an identity card for the back camera. */
export function drawPhoto(facing: 'front' | 'back'): Photo {
  const canvas = document.createElement('canvas');
  canvas.width = WIDTH;
  canvas.height = HEIGHT;
  const context = canvas.getContext('2d');
  if (context === null) {
    throw new Error('The canvas has no 2d context');
  }
  if (facing === 'front') {
    drawSelfie(context);
  } else {
    drawIdentityCard(context);
  }
  return { uri: canvas.toDataURL('image/jpeg', 0.85) };
}
