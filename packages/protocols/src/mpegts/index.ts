// Takes the video out of a live MPEG transport stream (ISO/IEC 13818-1), and leaves the rest.
export { TransportStreamError, TransportStreamReader } from './reader';
