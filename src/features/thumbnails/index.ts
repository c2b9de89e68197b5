export { SkinThumbnail } from './SkinThumbnail';
export { TextureThumbnail } from './TextureThumbnail';
