import axios, { AxiosError, CanceledError, type AxiosAdapter } from 'axios';
import { createUploadTask, FileSystemSessionType } from 'expo-file-system/legacy';

/**
 * Sends the file whose address is the request's `data`, natively. Unlike `expo/fetch`, this reports
 * progress, and gives up on a silent connection even where JavaScript's timers do not fire.
 */
export const uploadFileAdapter: AxiosAdapter = async (config) => {
  const task = createUploadTask(
    axios.getUri(config),
    config.data as string,
    {
      httpMethod: 'PUT',
      headers: config.headers.toJSON(true) as Record<string, string>,
      // A background session would wait out a lost connection, and go on without Wi-Fi.
      sessionType: FileSystemSessionType.FOREGROUND,
    },
    ({ totalBytesSent: loaded }) =>
      config.onUploadProgress?.({ loaded, bytes: 0, lengthComputable: true })
  );
  const cancel = (): Promise<void> => task.cancelAsync();
  config.signal?.addEventListener?.('abort', cancel);
  const result = await task.uploadAsync().catch(() => undefined);
  config.signal?.removeEventListener?.('abort', cancel);

  if (config.signal?.aborted) throw new CanceledError();
  if (!result) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  const { status, headers, body: data } = result;
  const response = { status, statusText: '', headers, data, config };
  if (config.validateStatus?.(status)) return response;
  throw new AxiosError('Refused', AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
};
