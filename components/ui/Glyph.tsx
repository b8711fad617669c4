export { MaterialGlyph as Glyph } from './MaterialGlyph';
