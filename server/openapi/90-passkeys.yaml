paths:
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
  schemas:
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
