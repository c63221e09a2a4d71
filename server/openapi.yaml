openapi: 3.0.3
info:
  title: Headland API
  version: 1.0.0
  description: |
    The HTTP API and the socket payloads of the Headland server.

    - The server trims every string, refuses NUL, ignores unknown properties and counts lengths in Unicode code points.
    - The client generates the `id` of what it creates. Repeating a create returns the stored record.
    - A list is `{"items": [...]}`. A list that grows with use takes `cursor` and returns `nextCursor`, which is
      null on the last page.
    - Every JSON response to a GET has an `ETag`; a matching `If-None-Match` gets 304.
    - Operations marked `x-limit-by-address` are limited per client IP address. Authenticated operations and socket
      events are limited to 20 a second per user, with a burst of 300.

    The socket is Socket.IO at `/socket.io/`: WebSocket transport, default namespace, `auth: {token}` in the handshake.
    `ClientEvents` and `ServerEvents` map each event name to its payload.
security:
  - bearerToken: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Reports whether the database is reachable.
      security: []
      responses:
        '200': { description: The database is reachable. }
        default: { $ref: '#/components/responses/Error' }
  /auth/code/request:
    post:
      operationId: requestSignInCode
      summary: Mails a six-digit code and cancels the previous one. Limited to 10 an hour per e-mail address.
      description: 400 also if the SMTP server reports that the address does not exist; 503 for any other SMTP failure.
      security: []
      x-limit-by-address: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignInCodeRequest' } } }
      responses:
        '204': { description: The code was sent. }
        default: { $ref: '#/components/responses/Error' }
  /auth/code/verify:
    post:
      operationId: verifySignInCode
      summary: Exchanges a code for a token. The first sign-in creates the account. 401 `wrong_code`.
      security: []
      x-limit-by-address: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignInCodeVerification' } } }
      responses:
        '200':
          description: The new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/sharing:
    put:
      operationId: setSharing
      summary: Turns location sharing on for the calling token, or off for the user, which deletes the stored fix.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SharingUpdate' } } }
      responses:
        '200':
          description: The caller's membership.
          content: { application/json: { schema: { $ref: '#/components/schemas/Membership' } } }
        default: { $ref: '#/components/responses/Error' }
  /locations:
    post:
      operationId: updateLocation
      summary: Stores the caller's latest fix. 409 `sharing_off`; 403 without a farm.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LocationUpdate' } } }
      responses:
        '204': { description: 'The fix was stored, or dropped as inaccurate or older than the stored one.' }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}/locations:
    get:
      operationId: listLocations
      summary: Lists the latest fix of each member who is sharing.
      parameters: [{ $ref: '#/components/parameters/FarmId' }]
      responses:
        '200':
          description: The fixes.
          content: { application/json: { schema: { $ref: '#/components/schemas/LocationFixList' } } }
        default: { $ref: '#/components/responses/Error' }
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
  /photos:
    post:
      operationId: uploadPhoto
      summary: Adds a photo to a task, placemark or message. 409 `photo_limit` for a full placemark.
      description: >-
        The stored photo is upright and has no metadata. 400 for a file that is not a complete JPEG or exceeds 4096 px
        a side; 413 above 10 MB; 503 if the connection ends early or the disk is full.
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/PhotoUpload' } } }
      responses:
        '200':
          description: The stored photo.
          content: { application/json: { schema: { $ref: '#/components/schemas/Photo' } } }
        default: { $ref: '#/components/responses/Error' }
  /photos/{id}:
    get:
      operationId: getPhoto
      summary: Returns the JPEG to those who can see its owner.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { name: size, in: query, schema: { $ref: '#/components/schemas/PhotoSize' } }
      responses:
        '200':
          description: The JPEG.
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePhoto
      summary: Removes a photo from a placemark. The photos of tasks and messages are history and get 403.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The photo was deleted. }
        default: { $ref: '#/components/responses/Error' }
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
  /farms/{farmId}/machines:
    get:
      operationId: listMachines
      summary: Lists the farm's machines, including archived ones.
      parameters: [{ $ref: '#/components/parameters/FarmId' }]
      responses:
        '200':
          description: The machines.
          content: { application/json: { schema: { $ref: '#/components/schemas/MachineList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createMachine
      summary: Adds a machine. Admins only.
      parameters: [{ $ref: '#/components/parameters/FarmId' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MachineCreation' } } }
      responses:
        '200':
          description: The stored machine.
          content: { application/json: { schema: { $ref: '#/components/schemas/Machine' } } }
        default: { $ref: '#/components/responses/Error' }
  /machines/{id}:
    patch:
      operationId: updateMachine
      summary: Edits, archives or restores a machine. Admins only. 409 `edit_conflict`; 409 `machine_in_use` on archiving.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MachineUpdate' } } }
      responses:
        '200':
          description: The changed machine.
          content: { application/json: { schema: { $ref: '#/components/schemas/Machine' } } }
        default: { $ref: '#/components/responses/Error' }
  /track-sessions:
    post:
      operationId: createTrackSession
      summary: >-
        Starts a session with the caller as its driver. 409 `machine_in_use`, `driver_in_session` or `machine_archived`.
        A session with `endedAt` conflicts with nothing.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TrackSessionCreation' } } }
      responses:
        '200':
          description: The stored session.
          content: { application/json: { schema: { $ref: '#/components/schemas/TrackSession' } } }
        default: { $ref: '#/components/responses/Error' }
  /track-sessions/{id}:
    get:
      operationId: getTrackSession
      summary: Returns a session of the caller's farm.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The session.
          content: { application/json: { schema: { $ref: '#/components/schemas/TrackSession' } } }
        default: { $ref: '#/components/responses/Error' }
  /track-sessions/{id}/points:
    post:
      operationId: appendTrackPoints
      summary: >-
        Stores points of the caller's session, in any order. A known `seq` is ignored. Points after `endedAt` are
        discarded, unless the session ended by inactivity: then they move `endedAt`.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TrackPointBatch' } } }
      responses:
        '200':
          description: The session with its new distance.
          content: { application/json: { schema: { $ref: '#/components/schemas/TrackSession' } } }
        default: { $ref: '#/components/responses/Error' }
  /track-sessions/{id}/stop:
    post:
      operationId: stopTrackSession
      summary: Ends a session and discards its later points. For the driver and admins. An ended session stays unchanged.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TrackSessionStop' } } }
      responses:
        '200':
          description: The ended session.
          content: { application/json: { schema: { $ref: '#/components/schemas/TrackSession' } } }
        default: { $ref: '#/components/responses/Error' }
  /track-sessions/{id}/line:
    get:
      operationId: getTrackLine
      summary: Returns the session's simplified line, or the part of it that changed after `sinceRevision`.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { name: sinceRevision, in: query, schema: { type: integer, minimum: 0, maximum: 2147483647 }, x-go-type-skip-optional-pointer: true }
      responses:
        '200':
          description: The changed chunks.
          content: { application/json: { schema: { $ref: '#/components/schemas/TrackLineUpdate' } } }
        default: { $ref: '#/components/responses/Error' }
  /track-sessions/{id}/distance:
    get:
      operationId: getTrackDistance
      summary: Returns the distance that the session had covered at the time `at`, such as the viewer's midnight.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { name: at, in: query, required: true, schema: { type: string, format: date-time } }
      responses:
        '200':
          description: The distance up to the last point that was recorded until then.
          content: { application/json: { schema: { $ref: '#/components/schemas/TrackDistance' } } }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}/track-sessions:
    get:
      operationId: listTrackSessions
      summary: >-
        Lists the sessions that overlap the interval from `from` up to but excluding `to`, earliest first. An active
        session has no end, and a missing bound sets no limit.
      parameters:
        - { $ref: '#/components/parameters/FarmId' }
        - { name: from, in: query, schema: { type: string, format: date-time } }
        - { name: to, in: query, schema: { type: string, format: date-time } }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: One page of sessions.
          content: { application/json: { schema: { $ref: '#/components/schemas/TrackSessionList' } } }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}/placemarks:
    post:
      operationId: createPlacemark
      summary: Adds a placemark. Any member can. 404 for the `id` of a deleted placemark or of another user's.
      parameters: [{ $ref: '#/components/parameters/FarmId' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PlacemarkCreation' } } }
      responses:
        '200':
          description: The stored placemark.
          content: { application/json: { schema: { $ref: '#/components/schemas/Placemark' } } }
        default: { $ref: '#/components/responses/Error' }
  /placemarks:
    get:
      operationId: listPlacemarks
      summary: Lists the placemarks of the caller's farm and those shared with the caller.
      description: Pages vary in size. A placemark never moves to another page, so a change alters the ETag of one page.
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: One page.
          content: { application/json: { schema: { $ref: '#/components/schemas/PlacemarkList' } } }
        default: { $ref: '#/components/responses/Error' }
  /placemarks/{id}:
    get:
      operationId: getPlacemark
      summary: Returns a placemark that the caller may see.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The placemark.
          content: { application/json: { schema: { $ref: '#/components/schemas/Placemark' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updatePlacemark
      summary: Edits a placemark. Any member can; only its creator or an admin changes who sees it. 409 `edit_conflict`.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PlacemarkUpdate' } } }
      responses:
        '200':
          description: The placemark, with `overwroteChange`.
          content: { application/json: { schema: { $ref: '#/components/schemas/Placemark' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePlacemark
      summary: Deletes a placemark and its photos. Its creator or an admin can.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The placemark is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /placemarks/{id}/shares/{userId}:
    put:
      operationId: sharePlacemark
      summary: Adds one accepted friend to those who see a placemark, without changing `updatedAt`. Its creator or an admin can.
      parameters: [{ $ref: '#/components/parameters/Id' }, { $ref: '#/components/parameters/UserId' }]
      responses:
        '200':
          description: The placemark.
          content: { application/json: { schema: { $ref: '#/components/schemas/Placemark' } } }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}/tasks:
    post:
      operationId: createTask
      summary: Creates an open task and notifies its assignee. Any member can call it.
      parameters: [{ $ref: '#/components/parameters/FarmId' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TaskCreation' } } }
      responses:
        '200':
          description: The stored task.
          content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } }
        default: { $ref: '#/components/responses/Error' }
  /tasks:
    get:
      operationId: listTasks
      summary: Lists tasks of which the caller is the assignee, the creator or an admin, newest first.
      parameters:
        - { name: filter, in: query, description: 'Defaults to `all`.', schema: { $ref: '#/components/schemas/TaskFilter' } }
        - { name: limit, in: query, description: The page size. Defaults to 50., schema: { type: integer, minimum: 1, maximum: 500 } }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: One page of tasks.
          content: { application/json: { schema: { $ref: '#/components/schemas/TaskList' } } }
        default: { $ref: '#/components/responses/Error' }
  /tasks/{id}:
    get:
      operationId: getTask
      summary: Returns a task to its assignee, its creator or an admin of its farm.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The task.
          content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateTask
      summary: >-
        Edits or reassigns a task, as its creator or an admin. An edit that changes nothing succeeds and writes nothing.
        409 `edit_conflict`.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TaskUpdate' } } }
      responses:
        '200':
          description: The task, with `overwroteChange`.
          content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } }
        default: { $ref: '#/components/responses/Error' }
  /tasks/{id}/events:
    post:
      operationId: createTaskEvent
      summary: >-
        Changes a task's status or adds a comment. Only the creator or an admin cancels or reopens.
        409 `invalid_transition`.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TaskEventCreation' } } }
      responses:
        '200':
          description: The stored event, with `task`.
          content: { application/json: { schema: { $ref: '#/components/schemas/TaskEvent' } } }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: listTaskEvents
      summary: Lists a task's history, comments and photos in the order in which the server stored them.
      parameters: [{ $ref: '#/components/parameters/Id' }, { $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: One page of events.
          content: { application/json: { schema: { $ref: '#/components/schemas/TaskEventList' } } }
        default: { $ref: '#/components/responses/Error' }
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
  /auth/passkey/request:
    post:
      operationId: beginPasskeySignIn
      summary: Returns WebAuthn request options with a single-use challenge that lasts 5 minutes.
      security: []
      x-limit-by-address: true
      responses:
        '200':
          description: The options.
          content: { application/json: { schema: { $ref: '#/components/schemas/PasskeyCeremony' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/passkey/verify:
    post:
      operationId: finishPasskeySignIn
      summary: Exchanges a WebAuthn assertion for a token. 401 for an assertion that is not accepted.
      security: []
      x-limit-by-address: true
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasskeyAssertion' } } }
      responses:
        '200':
          description: The new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/passkey-challenges:
    post:
      operationId: beginPasskeyRegistration
      summary: >-
        Returns WebAuthn creation options with a single-use challenge that lasts 5 minutes. 409 `passkey_limit_reached`.
      responses:
        '200':
          description: The options.
          content: { application/json: { schema: { $ref: '#/components/schemas/PasskeyCeremony' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/passkeys:
    get:
      operationId: listPasskeys
      summary: Lists the caller's passkeys, oldest first.
      responses:
        '200':
          description: The passkeys.
          content: { application/json: { schema: { $ref: '#/components/schemas/PasskeyList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: finishPasskeyRegistration
      summary: Stores a new WebAuthn credential. 409 `passkey_exists` or `passkey_limit_reached`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasskeyRegistration' } } }
      responses:
        '200':
          description: The new passkey.
          content: { application/json: { schema: { $ref: '#/components/schemas/Passkey' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/passkeys/{id}:
    delete:
      operationId: deletePasskey
      summary: Deletes one of the caller's passkeys.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: The passkey is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /.well-known/apple-app-site-association:
    get:
      operationId: getAppleAssociation
      summary: Names the iOS apps that may use this host's passkeys, from `APPLE_APP_IDS`.
      security: []
      responses:
        '200':
          description: The association file.
          content: { application/json: { schema: { $ref: '#/components/schemas/AppleAssociation' } } }
        default: { $ref: '#/components/responses/Error' }
  /.well-known/assetlinks.json:
    get:
      operationId: listAndroidAssetLinks
      summary: >-
        Names the Android app that may use this host's passkeys, from `ANDROID_PACKAGE_NAME` and
        `ANDROID_CERTIFICATE_FINGERPRINTS`.
      security: []
      responses:
        '200':
          description: The Digital Asset Links statements.
          content:
            application/json: { schema: { type: array, items: { $ref: '#/components/schemas/AndroidAssetLink' } } }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer }
  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    FarmId: { name: farmId, in: path, required: true, schema: { type: string, format: uuid } }
    UserId: { name: userId, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 500 }
  responses:
    Error:
      description: The request failed.
      content: { application/json: { schema: { $ref: '#/components/schemas/ErrorBody' } } }
  schemas:
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          description: >-
            400 `validation_failed`; 401 `unauthorized` or `wrong_code`; 403 `forbidden`; 404 `not_found`, also for a
            record that the caller may not see; 409 with a code that the operation names; 413 `payload_too_large`;
            429 `rate_limited` with `Retry-After`; 500 `internal`; 503 `unavailable`.
        message: { type: string }
        remainingAttempts: { type: integer, description: Present with `wrong_code`. }
    Acknowledgement:
      type: object
      description: The reply to a socket event that requests one.
      required: [ok]
      properties:
        ok: { type: boolean }
        code: { type: string, description: 'As in ErrorBody; present when `ok` is false.' }
        message: { type: string }
        result: { description: The record that the event stored. }
    CollectionChange:
      type: object
      required: [collection]
      properties:
        collection: { $ref: '#/components/schemas/Collection' }
    Collection:
      type: string
      description: A list that the client fetches again.
      enum: [me, members, locations, tasks, machines, trackSessions, placemarks, conversations, friendships, notifications, passkeys]
    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }
    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    Colour: { type: string, pattern: '^#[0-9A-Fa-f]{6}$' }
    Email: { type: string, minLength: 3, maxLength: 254, description: Compared without letter case. }
    SignInCodeRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    SignInCodeVerification:
      type: object
      required: [email, code]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { type: string, minLength: 1, maxLength: 32, description: Six digits; spaces and hyphens are ignored. }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string, description: Expires after 90 days without use. }
        user: { $ref: '#/components/schemas/User' }
    SharingUpdate:
      type: object
      required: [sharingOn]
      properties:
        sharingOn: { type: boolean }
    LocationUpdate:
      type: object
      required: [lat, lng, accuracyM, recordedAt]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        accuracyM: { type: number, format: double, minimum: 0, description: A fix above 50 is dropped. }
        speedMps: { type: number, format: double, minimum: 0, nullable: true }
        recordedAt: { type: string, format: date-time, description: Capped at the server's time. }
    LocationFix:
      type: object
      required: [userId, farmId, lat, lng, accuracyM, speedMps, recordedAt]
      properties:
        userId: { type: string, format: uuid }
        farmId: { type: string, format: uuid }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        accuracyM: { type: number, format: double }
        speedMps: { type: number, format: double, nullable: true }
        recordedAt: { type: string, format: date-time }
    LocationFixList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LocationFix' } }
    LocationRemoval:
      type: object
      required: [userId]
      properties:
        userId: { type: string, format: uuid }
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
    PhotoOwnerType: { type: string, enum: [task, placemark, message] }
    PhotoSize:
      type: string
      description: The default is `full`. A thumbnail has a long edge of at most 640 px.
      enum: [full, thumbnail]
    PhotoUpload:
      type: object
      required: [id, ownerType, ownerId, file]
      properties:
        id: { type: string, format: uuid }
        ownerType: { $ref: '#/components/schemas/PhotoOwnerType' }
        ownerId: { type: string, format: uuid }
        file: { type: string, format: binary }
    Photo:
      type: object
      required: [id, ownerType, ownerId, width, height, createdAt]
      properties:
        id: { type: string, format: uuid }
        ownerType: { $ref: '#/components/schemas/PhotoOwnerType' }
        ownerId: { type: string, format: uuid }
        width: { type: integer }
        height: { type: integer }
        createdAt: { type: string, format: date-time }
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
    MachineName: { type: string, minLength: 1, maxLength: 60 }
    MachineKind: { type: string, enum: [tractor, combine, trailer, sprayer, other] }
    Machine:
      type: object
      required: [id, farmId, name, kind, colour, archived, updatedAt]
      properties:
        id: { type: string, format: uuid }
        farmId: { type: string, format: uuid }
        name: { type: string }
        kind: { $ref: '#/components/schemas/MachineKind' }
        colour: { $ref: '#/components/schemas/Colour' }
        archived: { type: boolean }
        updatedAt: { type: string, format: date-time }
        overwroteChange:
          type: boolean
          description: Present in the reply to an edit. True if the edit replaced a version newer than its `baseUpdatedAt`.
          x-oapi-codegen-extra-tags: { db: '-' }
    MachineList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Machine' } }
    MachineCreation:
      type: object
      required: [id, name, kind, colour]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/MachineName' }
        kind: { $ref: '#/components/schemas/MachineKind' }
        colour: { $ref: '#/components/schemas/Colour' }
        updatedAt: { type: string, format: date-time }
    MachineUpdate:
      type: object
      required: [updatedAt]
      properties:
        name: { $ref: '#/components/schemas/MachineName' }
        kind: { $ref: '#/components/schemas/MachineKind' }
        colour: { $ref: '#/components/schemas/Colour' }
        archived: { type: boolean }
        updatedAt: { type: string, format: date-time }
        baseUpdatedAt: { type: string, format: date-time }
    TrackSessionState: { type: string, enum: [active, ended] }
    TrackEndReason:
      type: string
      description: '`inactivity` is the automatic close after 2 h without a point. `accessEnded`: the driver signed out or left the farm.'
      enum: [driver, admin, inactivity, accessEnded]
    TrackSession:
      type: object
      required: [id, farmId, machineId, driverId, startedAt, endedAt, distanceM, state, revision]
      properties:
        id: { type: string, format: uuid }
        farmId: { type: string, format: uuid }
        machineId: { type: string, format: uuid }
        driverId: { type: string, format: uuid }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time, nullable: true }
        endReason: { $ref: '#/components/schemas/TrackEndReason' }
        distanceM: { type: number, format: double, description: 'Computed from all points, not from the simplified line.' }
        state: { $ref: '#/components/schemas/TrackSessionState' }
        revision: { type: integer, description: Starts at 0 and increases with each change. }
    TrackDistance:
      type: object
      required: [distanceM]
      properties:
        distanceM: { type: number, format: double }
    TrackSessionList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TrackSession' } }
        nextCursor: { type: string, nullable: true }
    TrackSessionCreation:
      type: object
      required: [id, machineId, startedAt]
      properties:
        id: { type: string, format: uuid }
        machineId: { type: string, format: uuid }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time, nullable: true }
    TrackSessionStop:
      type: object
      required: [endedAt]
      properties:
        endedAt: { type: string, format: date-time }
    TrackPoint:
      type: object
      required: [seq, lat, lng, recordedAt]
      properties:
        seq: { type: integer, minimum: 0, maximum: 999999, description: The maximum bounds the work that a late batch causes. }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        recordedAt: { type: string, format: date-time }
    TrackPointBatch:
      type: object
      required: [points]
      properties:
        points: { type: array, maxItems: 1000, items: { $ref: '#/components/schemas/TrackPoint' } }
    TrackChunk:
      type: object
      description: A part of a line. It replaces any earlier chunk with its index; the line is all chunks in index order.
      required: [index, polyline]
      properties:
        index: { type: integer }
        polyline: { type: string, description: In the Encoded Polyline format with 5 decimal places. It can be empty. }
    TrackLineUpdate:
      type: object
      description: >-
        Brings a copy of a line from `sinceRevision` to `revision`. The line of an active session does not advance while
        its driver's location sharing is off.
      required: [sinceRevision, revision, chunks]
      properties:
        sinceRevision: { type: integer }
        revision: { type: integer }
        chunks: { type: array, items: { $ref: '#/components/schemas/TrackChunk' } }
    TrackChange:
      type: object
      required: [session, line]
      properties:
        session: { $ref: '#/components/schemas/TrackSession' }
        line: { $ref: '#/components/schemas/TrackLineUpdate' }
    PlacemarkType: { type: string, enum: [fieldEntrance, gullyCover, hazard, fuel, other] }
    PlacemarkVisibility: { type: string, enum: [farm, farmAndFriends] }
    PlacemarkName: { type: string, minLength: 1, maxLength: 120 }
    PlacemarkNote: { type: string, minLength: 0, maxLength: 2000 }
    SharedFriendIds:
      type: array
      description: >-
        User ids. The server keeps those of the farm's accepted friends, and none while `visibility` is `farm`. A friend
        receives only their own id.
      maxItems: 500
      items: { type: string, format: uuid }
    Placemark:
      type: object
      required: [id, farmId, farmName, creatorId, creator, type, name, note, lat, lng, visibility, sharedFriendIds, photos, revision, createdAt, updatedAt]
      properties:
        id: { type: string, format: uuid }
        farmId: { type: string, format: uuid }
        farmName: { type: string }
        creatorId: { type: string, format: uuid }
        creator: { nullable: true, description: Null for a former member., allOf: [{ $ref: '#/components/schemas/Person' }] }
        type: { $ref: '#/components/schemas/PlacemarkType' }
        name: { type: string }
        note: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        visibility: { $ref: '#/components/schemas/PlacemarkVisibility' }
        sharedFriendIds: { $ref: '#/components/schemas/SharedFriendIds' }
        photos: { type: array, items: { $ref: '#/components/schemas/Photo' }, x-oapi-codegen-extra-tags: { db: '-' } }
        revision: { type: integer, description: 'Increases with every write, so that a client can order replies and events.' }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time, description: The time of the latest edit. Photos do not change it. }
        overwroteChange:
          type: boolean
          description: Present in the reply to an edit. True if the edit replaced a version newer than its `baseUpdatedAt`.
          x-oapi-codegen-extra-tags: { db: '-' }
    PlacemarkList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Placemark' } }
        nextCursor: { type: string, nullable: true }
    PlacemarkCreation:
      type: object
      required: [id, type, name, lat, lng, visibility]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/PlacemarkType' }
        name: { $ref: '#/components/schemas/PlacemarkName' }
        note: { $ref: '#/components/schemas/PlacemarkNote' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        visibility: { $ref: '#/components/schemas/PlacemarkVisibility' }
        sharedFriendIds: { $ref: '#/components/schemas/SharedFriendIds' }
        updatedAt: { type: string, format: date-time, description: When the user acted. Capped at the server's time. }
    PlacemarkUpdate:
      type: object
      required: [updatedAt]
      properties:
        type: { $ref: '#/components/schemas/PlacemarkType' }
        name: { $ref: '#/components/schemas/PlacemarkName' }
        note: { $ref: '#/components/schemas/PlacemarkNote' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        visibility: { $ref: '#/components/schemas/PlacemarkVisibility' }
        sharedFriendIds: { $ref: '#/components/schemas/SharedFriendIds' }
        updatedAt: { type: string, format: date-time, description: When the user acted. Capped at the server's time. }
        baseUpdatedAt: { type: string, format: date-time, description: The `updatedAt` that the user saw. }
    PlacemarkRemoval:
      type: object
      description: The placemark was deleted, or is no longer shared with the recipient.
      required: [id]
      properties:
        id: { type: string, format: uuid }
    TaskTitle: { type: string, minLength: 1, maxLength: 120 }
    TaskNotes: { type: string, minLength: 0, maxLength: 2000 }
    TaskComment: { type: string, minLength: 1, maxLength: 2000 }
    TaskStatus: { type: string, enum: [open, inProgress, done, cancelled] }
    TaskFilter:
      type: string
      description: '`done` selects done and cancelled tasks; the others select open and in-progress tasks.'
      enum: [mine, assignedByMe, all, done]
    Task:
      type: object
      required:
        [id, farmId, farmName, creatorId, creator, assigneeId, assignee, title, notes, dueAt, placemarkId, machineId,
         machineName, status, commentCount, version, createdAt, updatedAt, finishedAt]
      properties:
        id: { type: string, format: uuid }
        farmId: { type: string, format: uuid }
        farmName: { type: string }
        creatorId: { type: string, format: uuid }
        creator: { nullable: true, description: Null for a former member., allOf: [{ $ref: '#/components/schemas/Person' }] }
        assigneeId: { type: string, format: uuid }
        assignee: { nullable: true, description: Null for a former member., allOf: [{ $ref: '#/components/schemas/Person' }] }
        title: { type: string }
        notes: { type: string }
        dueAt: { type: string, format: date-time, nullable: true }
        placemarkId: { type: string, format: uuid, nullable: true, description: The placemark may be deleted or hidden from the caller. }
        machineId: { type: string, format: uuid, nullable: true }
        machineName: { type: string, nullable: true, description: "For a friend, who cannot list the farm's machines." }
        status: { $ref: '#/components/schemas/TaskStatus' }
        commentCount: { type: integer }
        version: { type: integer, description: The `seq` of the task's latest event. }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time, description: The time of the latest edit or status change. It never decreases. }
        finishedAt: { type: string, format: date-time, nullable: true, description: Set while the task is done or cancelled. }
        overwroteChange:
          type: boolean
          description: Only in the reply to an edit. True if the edit replaced a change made after `baseUpdatedAt`.
          x-oapi-codegen-extra-tags: { db: '-' }
    TaskList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Task' } }
        nextCursor: { type: string, nullable: true }
    TaskCreation:
      type: object
      required: [id, title, assigneeId]
      properties:
        id: { type: string, format: uuid }
        title: { $ref: '#/components/schemas/TaskTitle' }
        assigneeId: { type: string, format: uuid, description: A member or an accepted friend of the farm. }
        notes: { $ref: '#/components/schemas/TaskNotes' }
        dueAt: { type: string, format: date-time, nullable: true }
        placemarkId: { type: string, format: uuid, nullable: true }
        machineId: { type: string, format: uuid, nullable: true }
        updatedAt: { type: string, format: date-time, description: When the user created the task. Capped at the server's time. }
    TaskUpdate:
      type: object
      required: [updatedAt]
      properties:
        title: { $ref: '#/components/schemas/TaskTitle' }
        assigneeId: { type: string, format: uuid }
        notes: { $ref: '#/components/schemas/TaskNotes' }
        dueAt:
          type: string
          format: date-time
          nullable: true
          x-go-type: nullable.Nullable[time.Time]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
        placemarkId:
          type: string
          format: uuid
          nullable: true
          x-go-type: nullable.Nullable[openapi_types.UUID]
          x-go-type-skip-optional-pointer: true
        machineId:
          type: string
          format: uuid
          nullable: true
          x-go-type: nullable.Nullable[openapi_types.UUID]
          x-go-type-skip-optional-pointer: true
        updatedAt: { type: string, format: date-time, description: When the user made the edit. Capped at the server's time. }
        baseUpdatedAt: { type: string, format: date-time, description: The `updatedAt` of the task that the user saw. }
    TaskEventKind: { type: string, enum: [created, statusChanged, comment, photo, edited, reassigned] }
    TaskEvent:
      type: object
      required: [id, taskId, seq, actorId, actor, kind, value, at]
      properties:
        id: { type: string, format: uuid }
        taskId: { type: string, format: uuid }
        seq: { type: integer, description: Counts the task's events from 1. }
        actorId: { type: string, format: uuid }
        actor: { nullable: true, description: Null for a former member., allOf: [{ $ref: '#/components/schemas/Person' }] }
        kind: { $ref: '#/components/schemas/TaskEventKind' }
        value:
          type: string
          description: >-
            `statusChanged`: the new status. `comment`: the text. `photo`: the photo's id. `edited`: the names of the
            changed fields, separated by commas. `reassigned`: the new assignee's id. `created`: empty.
        at: { type: string, format: date-time }
        assignee: { description: 'Only with `reassigned`; absent for a former member.', allOf: [{ $ref: '#/components/schemas/Person' }] }
        task:
          description: Only in the reply to a create. The task in its current state.
          allOf: [{ $ref: '#/components/schemas/Task' }]
          x-oapi-codegen-extra-tags: { db: '-' }
    TaskEventList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TaskEvent' } }
        nextCursor: { type: string, nullable: true }
    TaskEventCreation:
      type: object
      description: '`value` is the new status or the text of the comment.'
      required: [id, kind, value]
      properties:
        id: { type: string, format: uuid }
        kind: { type: string, enum: [statusChanged, comment] }
        value: { $ref: '#/components/schemas/TaskComment' }
        at: { type: string, format: date-time, description: When the user acted. Capped at the server's time. }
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
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextCursor: { type: string, nullable: true }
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
    PasskeyName: { type: string, minLength: 1, maxLength: 100 }
    WebAuthnObject:
      type: object
      description: The JSON form of a WebAuthn dictionary, with base64url strings for binary values.
      additionalProperties: true
      x-go-type: json.RawMessage
    PasskeyCeremony:
      type: object
      required: [options]
      properties:
        options: { $ref: '#/components/schemas/WebAuthnObject' }
    PasskeyAssertion:
      type: object
      required: [credential]
      properties:
        credential: { $ref: '#/components/schemas/WebAuthnObject' }
    PasskeyRegistration:
      type: object
      required: [name, credential]
      properties:
        name: { $ref: '#/components/schemas/PasskeyName' }
        credential: { $ref: '#/components/schemas/WebAuthnObject' }
    Passkey:
      type: object
      required: [id, name, isSynced, createdAt, lastUsedAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, description: The device on which the passkey was created. }
        isSynced: { type: boolean, description: Whether the authenticator reported a backup at its latest use. }
        createdAt: { type: string, format: date-time }
        lastUsedAt: { type: string, format: date-time, nullable: true }
    PasskeyList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Passkey' } }
    AppleAssociation:
      type: object
      required: [webcredentials]
      properties:
        webcredentials:
          type: object
          required: [apps]
          properties:
            apps: { type: array, items: { type: string } }
    AndroidAssetLink:
      type: object
      required: [relation, target]
      properties:
        relation: { type: array, items: { type: string } }
        target: { $ref: '#/components/schemas/AndroidAssetLinkTarget' }
    AndroidAssetLinkTarget:
      type: object
      required: [namespace, package_name, sha256_cert_fingerprints]
      properties:
        namespace: { type: string }
        package_name: { type: string }
        sha256_cert_fingerprints: { type: array, items: { type: string } }
    ClientEvents:
      type: object
      description: The payload of each socket event that a client emits.
      properties:
        location:update: { $ref: '#/components/schemas/LocationUpdate' }
        join: { $ref: '#/components/schemas/ConversationSubscription' }
        message:send: { $ref: '#/components/schemas/MessageCreation' }
        read: { $ref: '#/components/schemas/ReadMarker' }
    ServerEvents:
      type: object
      description: The payload of each socket event that the server emits.
      properties:
        collection:changed: { $ref: '#/components/schemas/CollectionChange' }
        location:changed: { $ref: '#/components/schemas/LocationFix' }
        location:cleared: { $ref: '#/components/schemas/LocationRemoval' }
        notification:new: { $ref: '#/components/schemas/Notification' }
        track:changed: { $ref: '#/components/schemas/TrackChange' }
        placemark:changed: { $ref: '#/components/schemas/Placemark' }
        placemark:removed: { $ref: '#/components/schemas/PlacemarkRemoval' }
        task:changed: { $ref: '#/components/schemas/Task' }
        message:new: { $ref: '#/components/schemas/Message' }
        message:changed: { $ref: '#/components/schemas/Message' }
        conversation:read: { $ref: '#/components/schemas/ReadState' }
