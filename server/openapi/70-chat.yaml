paths:
  /conversations:
    get:
      operationId: listConversations
      summary: Lists the conversations that the caller can read, the farm chat first and then by latest message.
      responses:
        '200':
          description: The conversations.
          content: { application/json: { schema: { $ref: '#/components/schemas/ConversationList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: openDirectConversation
      summary: Returns the direct conversation of a member with another member or a friend, creating it if necessary.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DirectConversationRequest' } } }
      responses:
        '200':
          description: The conversation.
          content: { application/json: { schema: { $ref: '#/components/schemas/Conversation' } } }
        default: { $ref: '#/components/responses/Error' }
  /conversations/{id}/messages:
    get:
      operationId: listMessages
      summary: Lists messages newest first, or oldest first with `afterSeq`. `cursor` replaces both bounds.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Cursor' }
        - { name: beforeSeq, in: query, schema: { $ref: '#/components/schemas/MessageSeq' } }
        - { name: afterSeq, in: query, schema: { $ref: '#/components/schemas/MessageSeq' } }
        - { name: limit, in: query, description: Defaults to 50., schema: { type: integer, minimum: 1, maximum: 200 } }
      responses:
        '200':
          description: One page of messages.
          content: { application/json: { schema: { $ref: '#/components/schemas/MessageList' } } }
        default: { $ref: '#/components/responses/Error' }
  /messages:
    post:
      operationId: sendMessage
      summary: The equivalent of `message:send` for a client without a socket. 403 if the conversation is closed.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MessageCreation' } } }
      responses:
        '200':
          description: The stored message.
          content: { application/json: { schema: { $ref: '#/components/schemas/Message' } } }
        default: { $ref: '#/components/responses/Error' }
  /chat-contacts:
    get:
      operationId: listChatContacts
      summary: Lists the users with whom the caller can open a direct conversation, once for each farm that links them.
      responses:
        '200':
          description: The contacts.
          content: { application/json: { schema: { $ref: '#/components/schemas/ChatContactList' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ChatContact:
      type: object
      required: [person, farmId, farmName, relation]
      properties:
        person: { $ref: '#/components/schemas/Person' }
        farmId: { type: string, format: uuid }
        farmName: { type: string }
        relation: { type: string, enum: [admin, member, friend], description: What the person is to that farm. }
    ChatContactList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ChatContact' } }
    ConversationKind: { type: string, enum: [farmGroup, direct] }
    Conversation:
      type: object
      required: [id, kind, farmId, farmName, participantIds, participants, isClosed, lastSeq, readSeq, unreadCount, lastMessage]
      properties:
        id: { type: string, format: uuid, description: The farm chat has the id of its farm. }
        kind: { $ref: '#/components/schemas/ConversationKind' }
        farmId: { type: string, format: uuid }
        farmName: { type: string }
        participantIds: { type: array, items: { type: string, format: uuid } }
        participants:
          type: array
          description: Those of `participantIds` who are still members or friends. Any other sender is a former member.
          items: { $ref: '#/components/schemas/Person' }
        isClosed: { type: boolean, description: A closed conversation can be read but accepts no message. }
        lastSeq: { $ref: '#/components/schemas/MessageSeq' }
        readSeq: { $ref: '#/components/schemas/MessageSeq' }
        unreadCount: { type: integer, description: The number of other users' messages after `readSeq`. }
        lastMessage: { nullable: true, allOf: [{ $ref: '#/components/schemas/Message' }] }
    ConversationList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Conversation' } }
    DirectConversationRequest:
      type: object
      required: [userId]
      properties:
        userId: { type: string, format: uuid }
    ConversationSubscription:
      type: object
      required: [conversationIds]
      properties:
        conversationIds: { type: array, maxItems: 5000, items: { type: string, format: uuid } }
    MessageKind: { type: string, enum: [text, photo, placemark] }
    MessageText: { type: string, minLength: 0, maxLength: 4000 }
    MessageSeq:
      type: integer
      minimum: 0
      maximum: 9007199254740991
      description: The messages of a conversation are numbered from 1 without gaps.
    MessageCreation:
      type: object
      description: Requires `text`, `photoId` or `placemarkId`, according to `kind`. Any kind can have `text`.
      required: [id, conversationId, kind]
      properties:
        id: { type: string, format: uuid }
        conversationId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/MessageKind' }
        text: { $ref: '#/components/schemas/MessageText' }
        photoId: { type: string, format: uuid, nullable: true, description: The photo is uploaded after its message. }
        placemarkId: { type: string, format: uuid, nullable: true }
        createdAt:
          type: string
          format: date-time
          description: When the user wrote it. Limited to the interval from the previous message to the server's time.
    Message:
      type: object
      required: [id, conversationId, senderId, kind, text, photoId, photo, placemarkId, seq, createdAt]
      properties:
        id: { type: string, format: uuid }
        conversationId: { type: string, format: uuid }
        senderId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/MessageKind' }
        text: { type: string }
        photoId: { type: string, format: uuid, nullable: true }
        photo: { nullable: true, description: Null until it is uploaded., allOf: [{ $ref: '#/components/schemas/Photo' }] }
        placemarkId: { type: string, format: uuid, nullable: true, description: Grants no access to the placemark. }
        seq: { $ref: '#/components/schemas/MessageSeq' }
        createdAt: { type: string, format: date-time }
    MessageList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextCursor: { type: string }
    ReadMarker:
      type: object
      description: Marks the messages up to `seq` as read. A marker never moves back or beyond the last message.
      required: [conversationId, seq]
      properties:
        conversationId: { type: string, format: uuid }
        seq: { $ref: '#/components/schemas/MessageSeq' }
    ReadState:
      type: object
      description: Sent to all connections of a user whose marker has moved.
      required: [conversationId, lastSeq, readSeq, unreadCount]
      properties:
        conversationId: { type: string, format: uuid }
        lastSeq: { $ref: '#/components/schemas/MessageSeq' }
        readSeq: { $ref: '#/components/schemas/MessageSeq' }
        unreadCount: { type: integer }
x-client-events:
        join: { $ref: '#/components/schemas/ConversationSubscription' }
        message:send: { $ref: '#/components/schemas/MessageCreation' }
        read: { $ref: '#/components/schemas/ReadMarker' }
x-server-events:
        message:new: { $ref: '#/components/schemas/Message' }
        message:changed: { $ref: '#/components/schemas/Message' }
        conversation:read: { $ref: '#/components/schemas/ReadState' }
