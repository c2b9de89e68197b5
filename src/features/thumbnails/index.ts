export { SkinThumbnail } from './SkinThumbnail';
export { TextureThumbnail } from './TextureThumbnail';
export { ThumbnailProvider } from './ThumbnailProvider';
