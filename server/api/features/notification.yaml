paths:
  /notifications/availability:
    get:
      operationId: getNotificationAvailability
      tags: [notification]
      summary: Reports whether the operator has configured a push relay.
      security: [{ sessionToken: [] }]
      responses:
        '200':
          description: The availability.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationAvailability' }
        default: { $ref: '#/components/responses/Failure' }
  /notifications/device:
    put:
      operationId: registerDevice
      tags: [notification]
      summary: Replaces the device of the request's session token, and takes the device token from any other user.
      security: [{ sessionToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceRegistration' }
      responses:
        '204':
          description: The device is registered until the session token is revoked.
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    NotificationAvailability:
      type: object
      required: [isAvailable]
      properties:
        isAvailable: { type: boolean }
    NotificationCategory:
      type: string
      enum: [reminders, homework, notices, quizzes]
    DevicePlatform:
      type: string
      enum: [ios, android]
    DeviceRegistration:
      type: object
      required: [token, platform, categories]
      properties:
        token:
          type: string
          description: The operating system's device token.
          maxLength: 1000
          pattern: '^[!-~]+$'
        platform: { $ref: '#/components/schemas/DevicePlatform' }
        categories:
          type: array
          maxItems: 4
          items: { $ref: '#/components/schemas/NotificationCategory' }
    NotificationData:
      type: object
      description: What the app receives when a notification is tapped.
      required: [category, membershipId, recordId, date]
      properties:
        category: { $ref: '#/components/schemas/NotificationCategory' }
        membershipId: { type: string, format: uuid }
        recordId:
          type: string
          format: uuid
          description: The class, homework, notice or quiz.
        date:
          type: string
          format: date
          description: The date of sending, which for a reminder is the session's.
