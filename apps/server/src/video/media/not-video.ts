// The refusal of a file that is not a whole video. Its message is shown to users.
export class NotVideoError extends Error {}

export const cutShort = () => new NotVideoError('The video file is cut short or damaged');
