components:
  schemas:
    LiveCredentials:
      type: object
      description: The app's first and only message on the websocket at /live.
      required: [token, membershipId]
      properties:
        token: { type: string }
        membershipId: { type: string, format: uuid }
    LiveMessage:
      type: object
      description: A message from the server on the websocket at /live.
      required: [changes]
      properties:
        changes:
          type: array
          items: { $ref: '#/components/schemas/LiveChange' }
    LiveChange:
      type: object
      required: [tag]
      properties:
        tag:
          type: string
          description: The tag of the operations to refetch, or * for all of them.
        classId:
          type: string
          format: uuid
          x-go-type-skip-optional-pointer: true
          x-omitzero: true
