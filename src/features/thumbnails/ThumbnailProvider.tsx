import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';

import { createThumbnailLoader, type ThumbnailLoader } from './createThumbnailLoader';
import { useServices } from '../../services/useServices';

const LoaderContext = createContext<ThumbnailLoader | null>(null);

/** Shares one cache and one render queue among all screens and sheets. */
export function ThumbnailProvider({ children }: { children: ReactNode }): ReactElement {
  const { thumbnailRepository } = useServices();
  const [loader, setLoader] = useState(() => createThumbnailLoader(thumbnailRepository));
  useEffect(
    () =>
      thumbnailRepository.subscribeToPictures((picture) => {
        loader.cacheThumbnail(picture);
        // A new context value makes mounted thumbnails read the cache again.
        setLoader({ ...loader });
      }),
    [loader, thumbnailRepository],
  );
  return <LoaderContext value={loader}>{children}</LoaderContext>;
}

export function useThumbnailLoader(): ThumbnailLoader {
  const loader = useContext(LoaderContext);
  if (!loader) throw new Error('useThumbnailLoader requires a ThumbnailProvider');
  return loader;
}
