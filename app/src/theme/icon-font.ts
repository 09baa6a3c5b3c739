// `npm run build:icon-font` writes both files from the icon names in the source. Run it after using a new icon.
export { default as ICON_FONT } from '@tafaddal/app/assets/icon-font.ttf';
export { default as ICON_GLYPHS } from '@tafaddal/app/assets/icon-glyphs.json';
