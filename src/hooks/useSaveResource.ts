import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { type LocalFile } from '../platform/files';
import {
  type Resource,
  type ResourceKind,
  uploadFile,
} from '../services/generated';
import {
  createResourceMutation,
  createResourceVersionMutation,
  updateResourceMutation,
} from '../services/generated/@tanstack/react-query.gen';
import type { ResourceValues } from '../services/resourceForm';
import { useNewRecordId } from './useNewRecordId';
import { useUpload } from './useUpload';

/** What the editor saves: a new resource, a new title and topic, or a new version. */
export type ResourceEdit =
  | { mode: 'create'; classId: string; kind: ResourceKind }
  | { mode: 'details' | 'version'; resource: Resource };

/** `cancelUpload` is set only while the file is being sent. */
export function useSaveResource(edit: ResourceEdit) {
  const id = useNewRecordId();
  const uploadOnce = useUpload(uploadFile);
  const createResource = useMutation(createResourceMutation()).mutateAsync;
  const updateResource = useMutation(updateResourceMutation()).mutateAsync;
  const createVersion = useMutation(
    createResourceVersionMutation(),
  ).mutateAsync;
  const [uploadFraction, setUploadFraction] = useState(0);
  const [uploadController, setUploadController] = useState<AbortController>();

  async function uploadResourceFile(file: LocalFile): Promise<string> {
    const controller = new AbortController();
    setUploadController(controller);
    try {
      return await uploadOnce(
        JSON.stringify(file),
        file,
        setUploadFraction,
        controller.signal,
      );
    } finally {
      setUploadController(undefined);
    }
  }

  async function saveResource({ title, topic, file, url }: ResourceValues) {
    const source = file ? { fileKey: await uploadResourceFile(file) } : { url };
    switch (edit.mode) {
      case 'create':
        return createResource({
          path: { classId: edit.classId },
          body: { id, title, topic, ...source },
        });
      case 'details':
        return updateResource({
          path: { resourceId: edit.resource.id },
          body: { title, topic },
        });
      case 'version':
        return createVersion({
          path: { resourceId: edit.resource.id },
          body: { id, ...source },
        });
    }
  }

  const cancelUpload = uploadController && (() => uploadController.abort());
  return { saveResource, uploadFraction, cancelUpload };
}
