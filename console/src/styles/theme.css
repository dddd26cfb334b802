/* Points the component library's variables at the app's tokens, which ConsoleTheme sets as --sterna-*. */

@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url("../../../src/assets/fonts/Inter-Regular.ttf");
}

@font-face {
  font-family: Inter;
  font-weight: 500;
  src: url("../../../src/assets/fonts/Inter-Medium.ttf");
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url("../../../src/assets/fonts/Inter-SemiBold.ttf");
}

body {
  margin: 0;
  background: var(--sterna-background);
}

:root .radix-themes {
  --default-font-family: Inter, system-ui, sans-serif;
  --font-weight-bold: 600;
  --cursor-button: pointer;
  --cursor-switch: pointer;
  --cursor-checkbox: pointer;
  --cursor-menu-item: pointer;
  --color-background: var(--sterna-background);
  --color-panel-solid: var(--sterna-surface);
  --radius-2: 8px;
  --radius-3: var(--sterna-radius-control);
  --radius-4: var(--sterna-radius-card);
  --radius-5: var(--sterna-radius-card);
  --gray-11: var(--sterna-muted);
  --gray-a11: var(--sterna-muted);
  --gray-a10: var(--sterna-muted);
  --gray-12: var(--sterna-text);
  --teal-9: var(--sterna-brand);
  --teal-10: color-mix(in srgb, var(--sterna-brand) 88%, var(--sterna-text));
  --teal-11: var(--sterna-brand);
  --teal-a11: var(--sterna-brand);
  --teal-indicator: var(--sterna-brand);
  --teal-track: var(--sterna-brand);
  --teal-contrast: var(--sterna-on-brand);
  --amber-a3: color-mix(in srgb, var(--sterna-warning) 12%, transparent);
  --green-a11: var(--sterna-up);
  --amber-a11: var(--sterna-warning);
  --red-9: var(--sterna-down);
  --red-10: color-mix(in srgb, var(--sterna-down) 88%, var(--sterna-text));
  --red-a11: var(--sterna-down);
  --red-contrast: var(--sterna-background);
}

.rt-Button,
.rt-Badge {
  font-weight: 600;
}

.rt-Button.rt-r-size-3,
.rt-TextFieldRoot.rt-r-size-3,
.rt-SelectTrigger.rt-r-size-3,
.rt-TextAreaRoot.rt-r-size-3 .rt-TextAreaInput {
  font-size: var(--font-size-2);
}

.rt-BaseTabList.rt-r-size-2 {
  --tab-padding-x: 0px;
  --tab-inner-padding-x: 0px;
  --tab-active-letter-spacing: 0;
  gap: 18px;
}

.rt-BaseTabList
  .rt-BaseTabListTrigger
  :is(.rt-BaseTabListTriggerInner, .rt-BaseTabListTriggerInnerHidden) {
  font-weight: 600;
  background: none;
}

.rt-Badge.rt-r-size-1 {
  border-radius: max(6px, var(--radius-full));
}

.rt-Badge.rt-variant-solid {
  justify-content: center;
  min-width: 20px;
}
