import { getInlineRowLayout, getSheetRowLayout } from './bookLayout';

describe('the book beside the form', () => {
  it('scales its text as far as the width allows', () => {
    expect(getInlineRowLayout({ width: 400, fontScale: 1.3 }).maxFontScale).toBe(1.25);
  });

  it('keeps its text within the row height on a wide window', () => {
    expect(getInlineRowLayout({ width: 800, fontScale: 2 }).maxFontScale).toBe(1.5);
  });

  it('never shrinks its text', () => {
    expect(getInlineRowLayout({ width: 280, fontScale: 1 }).maxFontScale).toBe(1);
  });
});

describe('the full book at 320 points', () => {
  it('has one line per level at the default text size', () => {
    const layout = getSheetRowLayout({ width: 320, fontScale: 1 }, true);

    expect(layout).toMatchObject({ isStacked: false, height: 44 });
  });

  it('has room for two lines of 200% text', () => {
    const layout = getSheetRowLayout({ width: 320, fontScale: 2 }, true);

    expect(layout).toMatchObject({ isStacked: true, height: 72, maxFontScale: 2 });
  });
});
