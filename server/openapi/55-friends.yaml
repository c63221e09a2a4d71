paths:
  /farms/{farmId}/friendships:
    post:
      operationId: requestFriendship
      summary: >-
        Sends a friend request to the user who has the code, or returns the existing friendship. An admin can. 404 for an
        unknown code; 409 `already_member`.
      x-limit-by-address: true
      parameters: [{ $ref: '#/components/parameters/FarmId' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FriendshipRequest' } } }
      responses:
        '200':
          description: The friendship.
          content: { application/json: { schema: { $ref: '#/components/schemas/Friendship' } } }
        default: { $ref: '#/components/responses/Error' }
  /friendships:
    get:
      operationId: listFriendships
      summary: Lists the friendships of the caller's farm and those in which the caller is the provider.
      responses:
        '200':
          description: The friendships, oldest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/FriendshipList' } } }
        default: { $ref: '#/components/responses/Error' }
  /friendships/{id}:
    delete:
      operationId: endFriendship
      summary: Declines, withdraws or ends a friendship and revokes its shares. The provider or an admin can.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The friendship is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /friendships/{id}/accept:
    post:
      operationId: acceptFriendship
      summary: Accepts a friend request. Only the provider can.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The accepted friendship.
          content: { application/json: { schema: { $ref: '#/components/schemas/Friendship' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    FriendshipStatus: { type: string, enum: [pending, accepted] }
    Friendship:
      type: object
      required: [id, farmId, farmName, providerUserId, provider, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        farmId: { type: string, format: uuid }
        farmName: { type: string }
        providerUserId: { type: string, format: uuid }
        provider: { $ref: '#/components/schemas/Person' }
        status: { $ref: '#/components/schemas/FriendshipStatus' }
        createdAt: { type: string, format: date-time }
    FriendshipList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Friendship' } }
    FriendshipRequest:
      type: object
      required: [friendCode]
      properties:
        friendCode: { $ref: '#/components/schemas/TypedCode' }
