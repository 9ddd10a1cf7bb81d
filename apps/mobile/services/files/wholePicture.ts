/** An address from which a picture shows with no further download. On a phone it is one already. */
export const wholePicture = async (uri: string, _unwanted: AbortSignal): Promise<string> => uri;
