import { createStore } from 'zustand/vanilla';

import { ApiError, isConnectionError } from '@/api/ApiError';
import type { ApiClient } from '@/api/client';
import { requestWithProgressTimeout } from '@/api/progressTimeout';
import { type Attachment, LOCAL_VERSION } from '@/domain/records';
import type { Store } from '@/store/Store';
import { type LocalFile, LOGO_FILE_ID } from '@/store/storage/LocalFiles';

/** The statuses with which the server refuses a file itself, so that a repeat cannot succeed. */
const REFUSAL_STATUSES = [400, 403, 404, 413, 415];

export interface UploadState {
  /** The file that is being sent, with the fraction that was sent. */
  current: { fileId: string; progress: number } | null;
  /** The error code of each file that cannot be uploaded, by file id. */
  errorCodes: Record<string, string>;
}

/** Lists a member's attachments whose content is only on this phone. */
export function listUnsentAttachments({ records, files, isGuest }: Store): Attachment[] {
  if (isGuest) return [];
  return records.listBy('attachments', 'uploaded', false).filter(({ id }) => files.get(id));
}

/** The upload queue is derived from the stored records and files, so it survives a restart. */
export class MediaUploader {
  readonly state = createStore<UploadState>(() => ({ current: null, errorCodes: {} }));
  /** The version of each attachment that was uploaded, until a pull brings its next version. */
  private readonly uploadedVersions = new Map<string, number>();

  constructor(
    private readonly store: Store,
    private readonly client: ApiClient,
    private readonly pullChanges: () => Promise<void>,
  ) {}

  async uploadAll(signal: AbortSignal): Promise<void> {
    let uploadCount = 0;
    let serverError: ApiError | undefined;
    for (const { id, version } of listUnsentAttachments(this.store)) {
      if (signal.aborted) return;
      // The server takes content only for an attachment that it has stored.
      if (version === LOCAL_VERSION || version === this.uploadedVersions.get(id)) continue;
      try {
        if (!(await this.uploadFile(id, { attachmentId: id }))) continue;
        this.uploadedVersions.set(id, version);
        uploadCount += 1;
      } catch (error) {
        // With a response, the cause may be this file alone, so the others are still sent.
        if (!(error instanceof ApiError && error.status)) throw error;
        serverError = error;
      }
    }
    if (uploadCount > 0) await this.pullChanges();
    if (!signal.aborted) await this.uploadLogo();
    if (serverError) throw serverError;
  }

  clearErrors(): void {
    this.state.setState({ errorCodes: {} });
  }

  private async uploadLogo(): Promise<void> {
    const { files, dependencies, state } = this.store;
    const logo = files.get(LOGO_FILE_ID);
    const isRemovalPending = state
      .getState()
      .outbox.some(({ mutation, rejection }) => mutation.type === 'removeLogo' && !rejection);
    if (!logo || isRemovalPending) return;

    const logoId = dependencies.generateId();
    if (!(await this.uploadFile(LOGO_FILE_ID, { attachmentId: logoId, purpose: 'logo' }))) return;
    await this.pullChanges();
    // The user may have chosen another logo during the upload.
    if (files.get(LOGO_FILE_ID) !== logo) return;
    await files.save(logoId, { uri: dependencies.fileStorage.getUri(logo.path), mime: logo.mime });
    await files.remove(LOGO_FILE_ID);
  }

  /** Returns false for a file that is refused or missing. Throws when a repeat may succeed. */
  private async uploadFile(fileId: string, fields: Record<string, string>): Promise<boolean> {
    const file = this.store.files.get(fileId);
    if (!file || this.state.getState().errorCodes[fileId]) return false;
    if ((await this.store.dependencies.fileStorage.getSize(file.path)) !== file.size) {
      this.recordError(fileId, 'file_missing');
      return false;
    }

    try {
      await this.sendFile(fileId, file, fields);
      return true;
    } catch (error) {
      if (!(error instanceof ApiError) || !REFUSAL_STATUSES.includes(error.status ?? 0))
        throw error;
      // A proxy's own size limit answers 413 without the server's error body.
      if (isConnectionError(error) && error.status !== 413) throw error;
      this.recordError(fileId, error.status === 413 ? 'file_too_large' : error.code);
      return false;
    } finally {
      this.state.setState({ current: null });
    }
  }

  private async sendFile(
    fileId: string,
    file: LocalFile,
    fields: Record<string, string>,
  ): Promise<void> {
    const { fileStorage } = this.store.dependencies;
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    const uri = fileStorage.getUri(file.path);
    await fileStorage.appendToForm(form, 'file', { uri, name: fileId, mime: file.mime });

    this.state.setState({ current: { fileId, progress: 0 } });
    await requestWithProgressTimeout(this.client, {
      method: 'POST',
      url: '/media',
      data: form,
      headers: { 'Content-Type': 'multipart/form-data' },
      onUploadProgress: ({ progress = 0 }) =>
        this.state.setState(({ current }) => ({ current: current && { ...current, progress } })),
    });
  }

  private recordError(fileId: string, code: string): void {
    this.state.setState(({ errorCodes }) => ({ errorCodes: { ...errorCodes, [fileId]: code } }));
  }
}
