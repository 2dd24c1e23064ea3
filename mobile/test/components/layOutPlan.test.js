import { layOutGoods } from '../../src/components/items/SpacePlan/layOutGoods';
import { CANVAS_WIDTH, layOutPlan } from '../../src/components/items/SpacePlan/layOutPlan';

const GARAGE = { lengthFt: 20, widthFt: 10, entranceWidthFt: 8 };

function computeFrameArea({ width, height }) {
  return width * height;
}

test('draws the item at the scale of the floor', () => {
  const { floor, itemFrame } = layOutPlan(GARAGE, { itemLengthFt: 16, itemWidthFt: 6 });
  expect(itemFrame.width / floor.width).toBeCloseTo(16 / 20);
  expect(itemFrame.height / floor.height).toBeCloseTo(6 / 10);
});

test('keeps an item that is longer than the space on the canvas', () => {
  const { itemFrame } = layOutPlan(GARAGE, { itemLengthFt: 200, itemWidthFt: 8 });
  expect(itemFrame.x + itemFrame.width).toBeLessThan(CANVAS_WIDTH);
});

test('keeps goods that fit by area inside a shallow space', () => {
  const { floor, itemFrame } = layOutPlan({ lengthFt: 3, widthFt: 30 }, { itemAreaSqFt: 75 });
  expect(itemFrame.width).toBeLessThanOrEqual(floor.width);
  expect(itemFrame.height).toBeLessThanOrEqual(floor.height);
});

test.each([1, 15, 43, 120, 200])('tiles exactly %d sq ft with furniture', (itemAreaSqFt) => {
  const { itemFrame, scale } = layOutPlan(GARAGE, { itemAreaSqFt });
  const pieces = layOutGoods({ frame: itemFrame, scale, hasFurniture: true });
  const tiledArea = pieces.reduce((sum, { frame }) => sum + computeFrameArea(frame), 0);
  expect(tiledArea / scale ** 2).toBeCloseTo(itemAreaSqFt);
});
