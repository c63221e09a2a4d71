paths:
  /notifications:
    get:
      operationId: listNotifications
      summary: Lists the caller's notifications of the last 7 days, newest first. Listing removes none.
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - name: afterSeq
          in: query
          description: The highest `seq` that the client has received.
          schema: { type: integer, format: int64, minimum: 0, maximum: 9007199254740991 }
        - name: since
          in: query
          description: Omits notifications that were created before this time.
          schema: { type: string, format: date-time }
      responses:
        '200':
          description: One page of notifications.
          content: { application/json: { schema: { $ref: '#/components/schemas/NotificationList' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Notification:
      type: object
      required: [id, seq, title, body, data, createdAt]
      properties:
        id: { type: string, format: uuid }
        seq: { type: integer, format: int64, description: Higher than that of every notification delivered before it. }
        title: { type: string }
        body: { type: string }
        data:
          type: object
          description: What a tap opens, as `taskId`, `conversationId` or `friendshipId`.
          additionalProperties: { type: string }
        createdAt: { type: string, format: date-time }
    NotificationList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string, nullable: true }
x-server-events:
        notification:new: { $ref: '#/components/schemas/Notification' }
