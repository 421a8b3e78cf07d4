paths:
  /photos:
    post:
      operationId: uploadPhoto
      tags: [file]
      summary: Stores a JPEG or PNG of at most 2 MB and 2000 px, as an upright JPEG with no metadata.
      x-max-body-bytes: 2105344 # 2 MB, and 8 KB for the multipart headers
      x-timeout-seconds: 600
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/MediaUpload' }
      responses:
        '201':
          description: The file. It is deleted after a day unless its uploader attaches it to a record.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StoredFile' }
        default: { $ref: '#/components/responses/Failure' }
  /files:
    post:
      operationId: uploadFile
      tags: [file]
      summary: Stores a staff member's file of at most 25 MB. An image follows the rules of uploadPhoto.
      x-max-body-bytes: 26222592 # 25 MB, and 8 KB for the multipart headers
      x-timeout-seconds: 600
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/MediaUpload' }
      responses:
        '201':
          description: The file. It is deleted after a day unless its uploader attaches it to a record.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StoredFile' }
        default: { $ref: '#/components/responses/Failure' }
  /files/{key}:
    parameters:
      - {
          name: key,
          in: path,
          required: true,
          schema: { type: string, format: uuid },
        }
    get:
      operationId: getFileUrl
      tags: [file]
      summary: Signs a URL for a caller who may see the submission or resource that holds the file.
      responses:
        '200':
          description: A URL that works for 15 minutes with no session token.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignedFileUrl' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    MediaUpload:
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary }
    StoredFile:
      type: object
      required: [key, name, mime, sizeBytes]
      properties:
        key: { type: string, format: uuid }
        name: { type: string }
        mime: { type: string, description: Detected from the file's bytes. }
        sizeBytes: { type: integer }
    SignedFileUrl:
      type: object
      required: [url]
      properties:
        url: { type: string }
