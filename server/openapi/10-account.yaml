paths:
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revokes the calling token, closes its sockets and ends the sharing and machine session that it started.
      responses:
        '204': { description: The token is revoked. }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getMe
      summary: Returns the caller with their farm and membership.
      responses:
        '200':
          description: The caller.
          content: { application/json: { schema: { $ref: '#/components/schemas/Me' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateProfile
      summary: Changes the caller's name or colour.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProfileUpdate' } } }
      responses:
        '200':
          description: The changed user.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAccount
      summary: >-
        Deletes the caller's account, and their farm if they are its only member. Their placemarks and tasks pass to
        the farm's owner. 409 `farm_has_members` for an owner who must first transfer the farm.
      responses:
        '204': { description: The account is deleted and all its tokens are revoked. }
        default: { $ref: '#/components/responses/Error' }
  /farms:
    post:
      operationId: createFarm
      summary: Creates a farm with the caller as its owner and admin. 409 `already_in_farm`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FarmCreation' } } }
      responses:
        '200':
          description: The new farm.
          content: { application/json: { schema: { $ref: '#/components/schemas/Farm' } } }
        default: { $ref: '#/components/responses/Error' }
  /farms/join:
    post:
      operationId: joinFarm
      summary: Joins the farm that has the invite code. 404 for an unknown code; 409 `already_in_farm`.
      x-limit-by-address: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FarmJoin' } } }
      responses:
        '200':
          description: The joined farm.
          content: { application/json: { schema: { $ref: '#/components/schemas/Farm' } } }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}/members:
    get:
      operationId: listMembers
      summary: Lists the farm's members in the order in which they joined.
      parameters: [{ $ref: '#/components/parameters/FarmId' }]
      responses:
        '200':
          description: The members.
          content: { application/json: { schema: { $ref: '#/components/schemas/MemberList' } } }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}/members/{userId}:
    patch:
      operationId: changeMemberRole
      summary: Changes a member's role. Admins only. 403 for demoting the owner.
      parameters: [{ $ref: '#/components/parameters/FarmId' }, { $ref: '#/components/parameters/UserId' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RoleUpdate' } } }
      responses:
        '200':
          description: The changed member.
          content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeMember
      summary: >-
        Ends a membership, with the member's sharing and machine session. A member can leave; an admin can remove
        another member, which also replaces the invite code. 403 for the owner's membership.
      parameters: [{ $ref: '#/components/parameters/FarmId' }, { $ref: '#/components/parameters/UserId' }]
      responses:
        '204': { description: The membership has ended. }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}/invite-code:
    post:
      operationId: replaceInviteCode
      summary: Replaces the invite code. Admins only.
      parameters: [{ $ref: '#/components/parameters/FarmId' }]
      responses:
        '200':
          description: The farm with its new code.
          content: { application/json: { schema: { $ref: '#/components/schemas/Farm' } } }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}/owner:
    put:
      operationId: transferFarm
      summary: Makes a member the owner and an admin. Owner only; the previous owner stays an admin.
      parameters: [{ $ref: '#/components/parameters/FarmId' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FarmTransfer' } } }
      responses:
        '200':
          description: The farm with its new owner.
          content: { application/json: { schema: { $ref: '#/components/schemas/Farm' } } }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}:
    delete:
      operationId: deleteFarm
      summary: Deletes the farm with all its records. Owner only. 409 `farm_has_members` unless the owner is alone.
      parameters: [{ $ref: '#/components/parameters/FarmId' }]
      responses:
        '204': { description: The farm is deleted. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    DisplayName: { type: string, minLength: 1, maxLength: 60 }
    FarmName: { type: string, minLength: 2, maxLength: 60 }
    TypedCode: { type: string, minLength: 1, maxLength: 32, description: 'Letter case, spaces and hyphens are ignored.' }
    Role: { type: string, enum: [admin, member] }
    User:
      type: object
      required: [id, displayName, email, colour, friendCode, createdAt]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string, description: Empty until the user has given a name. }
        email: { type: string }
        colour: { $ref: '#/components/schemas/Colour' }
        friendCode: { type: string }
        createdAt: { type: string, format: date-time }
    Person:
      type: object
      description: A user as another user sees them on a task, message, placemark or track.
      required: [userId, displayName, colour]
      properties:
        userId: { type: string, format: uuid }
        displayName: { type: string }
        colour: { $ref: '#/components/schemas/Colour' }
    Farm:
      type: object
      required: [id, name, inviteCode, ownerId, createdAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        inviteCode: { type: string }
        ownerId: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
    Membership:
      type: object
      required: [farmId, userId, role, sharingOn, joinedAt]
      properties:
        farmId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/Role' }
        sharingOn: { type: boolean }
        joinedAt: { type: string, format: date-time }
    Me:
      type: object
      required: [user, farm, membership]
      properties:
        user: { $ref: '#/components/schemas/User' }
        farm: { nullable: true, allOf: [{ $ref: '#/components/schemas/Farm' }] }
        membership: { nullable: true, allOf: [{ $ref: '#/components/schemas/Membership' }] }
    Member:
      type: object
      required: [userId, displayName, colour, role, sharingOn, joinedAt]
      properties:
        userId: { type: string, format: uuid }
        displayName: { type: string }
        colour: { $ref: '#/components/schemas/Colour' }
        role: { $ref: '#/components/schemas/Role' }
        sharingOn: { type: boolean }
        joinedAt: { type: string, format: date-time }
    MemberList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Member' } }
    ProfileUpdate:
      type: object
      properties:
        displayName: { $ref: '#/components/schemas/DisplayName' }
        colour: { $ref: '#/components/schemas/Colour' }
    FarmCreation:
      type: object
      required: [name]
      properties:
        name: { $ref: '#/components/schemas/FarmName' }
    FarmJoin:
      type: object
      required: [inviteCode]
      properties:
        inviteCode: { $ref: '#/components/schemas/TypedCode' }
    FarmTransfer:
      type: object
      required: [userId]
      properties:
        userId: { type: string, format: uuid }
    RoleUpdate:
      type: object
      required: [role]
      properties:
        role: { $ref: '#/components/schemas/Role' }
