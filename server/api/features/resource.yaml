paths:
  /classes/{classId}/resources:
    parameters:
      - $ref: '#/components/parameters/ClassId'
    get:
      operationId: listResources
      tags: [resource]
      summary: Lists a class's resources by topic and title. A class holds at most 500.
      responses:
        '200':
          description: The resources.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ResourceList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createResource
      tags: [resource]
      summary: Adds a file or a link. Idempotent by id.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewResource' }
      responses:
        '201':
          description: The resource.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ResourceHistory' }
        default: { $ref: '#/components/responses/Failure' }
  /resources/{resourceId}:
    parameters:
      - $ref: '#/components/parameters/ResourceId'
    get:
      operationId: getResource
      tags: [resource]
      summary: Returns a resource with its earlier versions.
      responses:
        '200':
          description: The resource.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ResourceHistory' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: updateResource
      tags: [resource]
      summary: Renames a resource or moves it to another topic.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ResourceUpdate' }
      responses:
        '204': { description: Saved. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteResource
      tags: [resource]
      summary: Deletes a resource with all its versions.
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Failure' }
  /resources/{resourceId}/versions:
    parameters:
      - $ref: '#/components/parameters/ResourceId'
    post:
      operationId: createResourceVersion
      tags: [resource]
      summary: Adds the next version. Idempotent by id.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewResourceVersion' }
      responses:
        '201':
          description: The resource.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ResourceHistory' }
        default: { $ref: '#/components/responses/Failure' }
components:
  parameters:
    ResourceId:
      {
        name: resourceId,
        in: path,
        required: true,
        schema: { type: string, format: uuid },
      }
  schemas:
    ResourceKind:
      type: string
      enum: [file, link]
    ResourceTopic:
      description: A topic in a request. Empty for none.
      type: string
      maxLength: 200
    ResourceUrl:
      description: A link in a request.
      type: string
      maxLength: 2000
      pattern: '^https?://\S+$'
    NewResource:
      type: object
      description: It has either fileKey or url.
      required: [id, title, topic]
      properties:
        id: { type: string, format: uuid }
        title: { $ref: '#/components/schemas/Name' }
        topic: { $ref: '#/components/schemas/ResourceTopic' }
        fileKey: { type: string, format: uuid }
        url: { $ref: '#/components/schemas/ResourceUrl' }
    NewResourceVersion:
      type: object
      description: It has fileKey for a file, and url for a link.
      required: [id]
      properties:
        id: { type: string, format: uuid }
        fileKey: { type: string, format: uuid }
        url: { $ref: '#/components/schemas/ResourceUrl' }
    ResourceUpdate:
      type: object
      required: [title, topic]
      properties:
        title: { $ref: '#/components/schemas/Name' }
        topic: { $ref: '#/components/schemas/ResourceTopic' }
    Resource:
      type: object
      required: [id, classId, topic, title, kind, current]
      properties:
        id: { type: string, format: uuid }
        classId: { type: string, format: uuid }
        topic: { type: string }
        title: { type: string }
        kind: { $ref: '#/components/schemas/ResourceKind' }
        current: { $ref: '#/components/schemas/ResourceVersion' }
    ResourceVersion:
      type: object
      description: It has either file or url.
      required: [version, uploadedAt]
      properties:
        version: { type: integer }
        uploadedAt: { type: string, format: date-time }
        file: { $ref: '#/components/schemas/StoredFile' }
        url: { type: string }
    ResourceList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Resource' }
    ResourceHistory:
      type: object
      required: [resource, earlierVersions]
      properties:
        resource: { $ref: '#/components/schemas/Resource' }
        earlierVersions:
          type: array
          description: Newest first.
          items: { $ref: '#/components/schemas/ResourceVersion' }
