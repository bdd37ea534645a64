// A video's first frame in a browser: a player that never starts.
import { VideoSurface } from '../VideoSurface';

export const StillFrame = ({ url }: { url: string }) => <VideoSurface source={url} fit="cover" />;
