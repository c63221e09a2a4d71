// Generated from server/openapi.yaml by `npm run generate`. Do not edit.
export interface paths {
    "/healthz": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Reports whether the database is reachable. */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code/request": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Mails a six-digit code and cancels the previous one. Limited to 10 an hour per e-mail address.
         * @description 400 also if the SMTP server reports that the address does not exist; 503 for any other SMTP failure.
         */
        post: operations["requestSignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchanges a code for a token. The first sign-in creates the account. 401 `wrong_code`. */
        post: operations["verifySignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/sharing": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Turns location sharing on for the calling token, or off for the user, which deletes the stored fix. */
        put: operations["setSharing"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/locations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Stores the caller's latest fix. 409 `sharing_off`; 403 without a farm. */
        post: operations["updateLocation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/farms/{farmId}/locations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the latest fix of each member who is sharing. */
        get: operations["listLocations"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Revokes the calling token, closes its sockets and ends the sharing and machine session that it started. */
        post: operations["signOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the caller with their farm and membership. */
        get: operations["getMe"];
        put?: never;
        post?: never;
        /** Deletes the caller's account, and their farm if they are its only member. Their placemarks and tasks pass to the farm's owner. 409 `farm_has_members` for an owner who must first transfer the farm. */
        delete: operations["deleteAccount"];
        options?: never;
        head?: never;
        /** Changes the caller's name or colour. */
        patch: operations["updateProfile"];
        trace?: never;
    };
    "/farms": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Creates a farm with the caller as its owner and admin. 409 `already_in_farm`. */
        post: operations["createFarm"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/farms/join": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Joins the farm that has the invite code. 404 for an unknown code; 409 `already_in_farm`. */
        post: operations["joinFarm"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/farms/{farmId}/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the farm's members in the order in which they joined. */
        get: operations["listMembers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/farms/{farmId}/members/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Ends a membership, with the member's sharing and machine session. A member can leave; an admin can remove another member, which also replaces the invite code. 403 for the owner's membership. */
        delete: operations["removeMember"];
        options?: never;
        head?: never;
        /** Changes a member's role. Admins only. 403 for demoting the owner. */
        patch: operations["changeMemberRole"];
        trace?: never;
    };
    "/farms/{farmId}/invite-code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Replaces the invite code. Admins only. */
        post: operations["replaceInviteCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/farms/{farmId}/owner": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Makes a member the owner and an admin. Owner only; the previous owner stays an admin. */
        put: operations["transferFarm"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/farms/{farmId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Deletes the farm with all its records. Owner only. 409 `farm_has_members` unless the owner is alone. */
        delete: operations["deleteFarm"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/photos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Adds a photo to a task, placemark or message. 409 `photo_limit` for a full placemark.
         * @description The stored photo is upright and has no metadata. 400 for a file that is not a complete JPEG or exceeds 4096 px a side; 413 above 10 MB; 503 if the connection ends early or the disk is full.
         */
        post: operations["uploadPhoto"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/photos/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the JPEG to those who can see its owner. */
        get: operations["getPhoto"];
        put?: never;
        post?: never;
        /** Removes a photo from a placemark. The photos of tasks and messages are history and get 403. */
        delete: operations["deletePhoto"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the caller's notifications of the last 7 days, newest first. Listing removes none. */
        get: operations["listNotifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/farms/{farmId}/machines": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the farm's machines, including archived ones. */
        get: operations["listMachines"];
        put?: never;
        /** Adds a machine. Admins only. */
        post: operations["createMachine"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/machines/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Edits, archives or restores a machine. Admins only. 409 `edit_conflict`; 409 `machine_in_use` on archiving. */
        patch: operations["updateMachine"];
        trace?: never;
    };
    "/track-sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Starts a session with the caller as its driver. 409 `machine_in_use`, `driver_in_session` or `machine_archived`. A session with `endedAt` conflicts with nothing. */
        post: operations["createTrackSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/track-sessions/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns a session of the caller's farm. */
        get: operations["getTrackSession"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/track-sessions/{id}/points": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Stores points of the caller's session, in any order. A known `seq` is ignored. Points after `endedAt` are discarded, unless the session ended by inactivity: then they move `endedAt`. */
        post: operations["appendTrackPoints"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/track-sessions/{id}/stop": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Ends a session and discards its later points. For the driver and admins. An ended session stays unchanged. */
        post: operations["stopTrackSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/track-sessions/{id}/line": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the session's simplified line, or the part of it that changed after `sinceRevision`. */
        get: operations["getTrackLine"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/track-sessions/{id}/distance": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the distance that the session had covered at the time `at`, such as the viewer's midnight. */
        get: operations["getTrackDistance"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/farms/{farmId}/track-sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the sessions that overlap the interval from `from` up to but excluding `to`, earliest first. An active session has no end, and a missing bound sets no limit. */
        get: operations["listTrackSessions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/farms/{farmId}/placemarks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Adds a placemark. Any member can. 404 for the `id` of a deleted placemark or of another user's. */
        post: operations["createPlacemark"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/placemarks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Lists the placemarks of the caller's farm and those shared with the caller.
         * @description Pages vary in size. A placemark never moves to another page, so a change alters the ETag of one page.
         */
        get: operations["listPlacemarks"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/placemarks/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns a placemark that the caller may see. */
        get: operations["getPlacemark"];
        put?: never;
        post?: never;
        /** Deletes a placemark and its photos. Its creator or an admin can. */
        delete: operations["deletePlacemark"];
        options?: never;
        head?: never;
        /** Edits a placemark. Any member can; only its creator or an admin changes who sees it. 409 `edit_conflict`. */
        patch: operations["updatePlacemark"];
        trace?: never;
    };
    "/placemarks/{id}/shares/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Adds one accepted friend to those who see a placemark, without changing `updatedAt`. Its creator or an admin can. */
        put: operations["sharePlacemark"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/farms/{farmId}/tasks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Creates an open task and notifies its assignee. Any member can call it. */
        post: operations["createTask"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists tasks of which the caller is the assignee, the creator or an admin, newest first. */
        get: operations["listTasks"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns a task to its assignee, its creator or an admin of its farm. */
        get: operations["getTask"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Edits or reassigns a task, as its creator or an admin. An edit that changes nothing succeeds and writes nothing. 409 `edit_conflict`. */
        patch: operations["updateTask"];
        trace?: never;
    };
    "/tasks/{id}/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists a task's history, comments and photos in the order in which the server stored them. */
        get: operations["listTaskEvents"];
        put?: never;
        /** Changes a task's status or adds a comment. Only the creator or an admin cancels or reopens. 409 `invalid_transition`. */
        post: operations["createTaskEvent"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/farms/{farmId}/friendships": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sends a friend request to the user who has the code, or returns the existing friendship. An admin can. 404 for an unknown code; 409 `already_member`. */
        post: operations["requestFriendship"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/friendships": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the friendships of the caller's farm and those in which the caller is the provider. */
        get: operations["listFriendships"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/friendships/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Declines, withdraws or ends a friendship and revokes its shares. The provider or an admin can. */
        delete: operations["endFriendship"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/friendships/{id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Accepts a friend request. Only the provider can. */
        post: operations["acceptFriendship"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the conversations that the caller can read, the farm chat first and then by latest message. */
        get: operations["listConversations"];
        put?: never;
        /** Returns the direct conversation of a member with another member or a friend, creating it if necessary. */
        post: operations["openDirectConversation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/conversations/{id}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists messages newest first, or oldest first with `afterSeq`. `cursor` replaces both bounds. */
        get: operations["listMessages"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** The equivalent of `message:send` for a client without a socket. 403 if the conversation is closed. */
        post: operations["sendMessage"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/chat-contacts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the users with whom the caller can open a direct conversation, once for each farm that links them. */
        get: operations["listChatContacts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/passkey/request": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Returns WebAuthn request options with a single-use challenge that lasts 5 minutes. */
        post: operations["beginPasskeySignIn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/passkey/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchanges a WebAuthn assertion for a token. 401 for an assertion that is not accepted. */
        post: operations["finishPasskeySignIn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/passkey-challenges": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Returns WebAuthn creation options with a single-use challenge that lasts 5 minutes. 409 `passkey_limit_reached`. */
        post: operations["beginPasskeyRegistration"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/passkeys": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the caller's passkeys, oldest first. */
        get: operations["listPasskeys"];
        put?: never;
        /** Stores a new WebAuthn credential. 409 `passkey_exists` or `passkey_limit_reached`. */
        post: operations["finishPasskeyRegistration"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/passkeys/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Deletes one of the caller's passkeys. */
        delete: operations["deletePasskey"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/.well-known/apple-app-site-association": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Names the iOS apps that may use this host's passkeys, from `APPLE_APP_IDS`. */
        get: operations["getAppleAssociation"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/.well-known/assetlinks.json": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Names the Android app that may use this host's passkeys, from `ANDROID_PACKAGE_NAME` and `ANDROID_CERTIFICATE_FINGERPRINTS`. */
        get: operations["listAndroidAssetLinks"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        ErrorBody: {
            /** @description 400 `validation_failed`; 401 `unauthorized` or `wrong_code`; 403 `forbidden`; 404 `not_found`, also for a record that the caller may not see; 409 with a code that the operation names; 413 `payload_too_large`; 429 `rate_limited` with `Retry-After`; 500 `internal`; 503 `unavailable`. */
            code: string;
            message: string;
            /** @description Present with `wrong_code`. */
            remainingAttempts?: number;
        };
        /** @description The reply to a socket event that requests one. */
        Acknowledgement: {
            ok: boolean;
            /** @description As in ErrorBody; present when `ok` is false. */
            code?: string;
            message?: string;
            /** @description The record that the event stored. */
            result?: unknown;
        };
        CollectionChange: {
            collection: components["schemas"]["Collection"];
        };
        /**
         * @description A list that the client fetches again.
         * @enum {string}
         */
        Collection: "me" | "members" | "locations" | "tasks" | "machines" | "trackSessions" | "placemarks" | "conversations" | "friendships" | "notifications" | "passkeys";
        /** Format: double */
        Latitude: number;
        /** Format: double */
        Longitude: number;
        Colour: string;
        /** @description Compared without letter case. */
        Email: string;
        SignInCodeRequest: {
            email: components["schemas"]["Email"];
        };
        SignInCodeVerification: {
            email: components["schemas"]["Email"];
            /** @description Six digits; spaces and hyphens are ignored. */
            code: string;
        };
        Session: {
            /** @description Expires after 90 days without use. */
            token: string;
            user: components["schemas"]["User"];
        };
        SharingUpdate: {
            sharingOn: boolean;
        };
        LocationUpdate: {
            lat: components["schemas"]["Latitude"];
            lng: components["schemas"]["Longitude"];
            /**
             * Format: double
             * @description A fix above 50 is dropped.
             */
            accuracyM: number;
            /** Format: double */
            speedMps?: number | null;
            /**
             * Format: date-time
             * @description Capped at the server's time.
             */
            recordedAt: string;
        };
        LocationFix: {
            /** Format: uuid */
            userId: string;
            /** Format: uuid */
            farmId: string;
            lat: components["schemas"]["Latitude"];
            lng: components["schemas"]["Longitude"];
            /** Format: double */
            accuracyM: number;
            /** Format: double */
            speedMps: number | null;
            /** Format: date-time */
            recordedAt: string;
        };
        LocationFixList: {
            items: components["schemas"]["LocationFix"][];
        };
        LocationRemoval: {
            /** Format: uuid */
            userId: string;
        };
        DisplayName: string;
        FarmName: string;
        /** @description Letter case, spaces and hyphens are ignored. */
        TypedCode: string;
        /** @enum {string} */
        Role: "admin" | "member";
        User: {
            /** Format: uuid */
            id: string;
            /** @description Empty until the user has given a name. */
            displayName: string;
            email: string;
            colour: components["schemas"]["Colour"];
            friendCode: string;
            /** Format: date-time */
            createdAt: string;
        };
        /** @description A user as another user sees them on a task, message, placemark or track. */
        Person: {
            /** Format: uuid */
            userId: string;
            displayName: string;
            colour: components["schemas"]["Colour"];
        };
        Farm: {
            /** Format: uuid */
            id: string;
            name: string;
            inviteCode: string;
            /** Format: uuid */
            ownerId: string;
            /** Format: date-time */
            createdAt: string;
        };
        Membership: {
            /** Format: uuid */
            farmId: string;
            /** Format: uuid */
            userId: string;
            role: components["schemas"]["Role"];
            sharingOn: boolean;
            /** Format: date-time */
            joinedAt: string;
        };
        Me: {
            user: components["schemas"]["User"];
            farm: components["schemas"]["Farm"] | null;
            membership: components["schemas"]["Membership"] | null;
        };
        Member: {
            /** Format: uuid */
            userId: string;
            displayName: string;
            colour: components["schemas"]["Colour"];
            role: components["schemas"]["Role"];
            sharingOn: boolean;
            /** Format: date-time */
            joinedAt: string;
        };
        MemberList: {
            items: components["schemas"]["Member"][];
        };
        ProfileUpdate: {
            displayName?: components["schemas"]["DisplayName"];
            colour?: components["schemas"]["Colour"];
        };
        FarmCreation: {
            name: components["schemas"]["FarmName"];
        };
        FarmJoin: {
            inviteCode: components["schemas"]["TypedCode"];
        };
        FarmTransfer: {
            /** Format: uuid */
            userId: string;
        };
        RoleUpdate: {
            role: components["schemas"]["Role"];
        };
        /** @enum {string} */
        PhotoOwnerType: "task" | "placemark" | "message";
        /**
         * @description The default is `full`. A thumbnail has a long edge of at most 640 px.
         * @enum {string}
         */
        PhotoSize: "full" | "thumbnail";
        PhotoUpload: {
            /** Format: uuid */
            id: string;
            ownerType: components["schemas"]["PhotoOwnerType"];
            /** Format: uuid */
            ownerId: string;
            /** Format: binary */
            file: string;
        };
        Photo: {
            /** Format: uuid */
            id: string;
            ownerType: components["schemas"]["PhotoOwnerType"];
            /** Format: uuid */
            ownerId: string;
            width: number;
            height: number;
            /** Format: date-time */
            createdAt: string;
        };
        Notification: {
            /** Format: uuid */
            id: string;
            /**
             * Format: int64
             * @description Higher than that of every notification delivered before it.
             */
            seq: number;
            title: string;
            body: string;
            /** @description What a tap opens, as `taskId`, `conversationId` or `friendshipId`. */
            data: {
                [key: string]: string;
            };
            /** Format: date-time */
            createdAt: string;
        };
        NotificationList: {
            items: components["schemas"]["Notification"][];
            nextCursor: string | null;
        };
        MachineName: string;
        /** @enum {string} */
        MachineKind: "tractor" | "combine" | "trailer" | "sprayer" | "other";
        Machine: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            farmId: string;
            name: string;
            kind: components["schemas"]["MachineKind"];
            colour: components["schemas"]["Colour"];
            archived: boolean;
            /** Format: date-time */
            updatedAt: string;
            /** @description Present in the reply to an edit. True if the edit replaced a version newer than its `baseUpdatedAt`. */
            overwroteChange?: boolean;
        };
        MachineList: {
            items: components["schemas"]["Machine"][];
        };
        MachineCreation: {
            /** Format: uuid */
            id: string;
            name: components["schemas"]["MachineName"];
            kind: components["schemas"]["MachineKind"];
            colour: components["schemas"]["Colour"];
            /** Format: date-time */
            updatedAt?: string;
        };
        MachineUpdate: {
            name?: components["schemas"]["MachineName"];
            kind?: components["schemas"]["MachineKind"];
            colour?: components["schemas"]["Colour"];
            archived?: boolean;
            /** Format: date-time */
            updatedAt: string;
            /** Format: date-time */
            baseUpdatedAt?: string;
        };
        /** @enum {string} */
        TrackSessionState: "active" | "ended";
        /**
         * @description `inactivity` is the automatic close after 2 h without a point. `accessEnded`: the driver signed out or left the farm.
         * @enum {string}
         */
        TrackEndReason: "driver" | "admin" | "inactivity" | "accessEnded";
        TrackSession: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            farmId: string;
            /** Format: uuid */
            machineId: string;
            /** Format: uuid */
            driverId: string;
            /** Format: date-time */
            startedAt: string;
            /** Format: date-time */
            endedAt: string | null;
            endReason?: components["schemas"]["TrackEndReason"];
            /**
             * Format: double
             * @description Computed from all points, not from the simplified line.
             */
            distanceM: number;
            state: components["schemas"]["TrackSessionState"];
            /** @description Starts at 0 and increases with each change. */
            revision: number;
        };
        TrackDistance: {
            /** Format: double */
            distanceM: number;
        };
        TrackSessionList: {
            items: components["schemas"]["TrackSession"][];
            nextCursor: string | null;
        };
        TrackSessionCreation: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            machineId: string;
            /** Format: date-time */
            startedAt: string;
            /** Format: date-time */
            endedAt?: string | null;
        };
        TrackSessionStop: {
            /** Format: date-time */
            endedAt: string;
        };
        TrackPoint: {
            /** @description The maximum bounds the work that a late batch causes. */
            seq: number;
            lat: components["schemas"]["Latitude"];
            lng: components["schemas"]["Longitude"];
            /** Format: date-time */
            recordedAt: string;
        };
        TrackPointBatch: {
            points: components["schemas"]["TrackPoint"][];
        };
        /** @description A part of a line. It replaces any earlier chunk with its index; the line is all chunks in index order. */
        TrackChunk: {
            index: number;
            /** @description In the Encoded Polyline format with 5 decimal places. It can be empty. */
            polyline: string;
        };
        /** @description Brings a copy of a line from `sinceRevision` to `revision`. The line of an active session does not advance while its driver's location sharing is off. */
        TrackLineUpdate: {
            sinceRevision: number;
            revision: number;
            chunks: components["schemas"]["TrackChunk"][];
        };
        TrackChange: {
            session: components["schemas"]["TrackSession"];
            line: components["schemas"]["TrackLineUpdate"];
        };
        /** @enum {string} */
        PlacemarkType: "fieldEntrance" | "gullyCover" | "hazard" | "fuel" | "other";
        /** @enum {string} */
        PlacemarkVisibility: "farm" | "farmAndFriends";
        PlacemarkName: string;
        PlacemarkNote: string;
        /** @description User ids. The server keeps those of the farm's accepted friends, and none while `visibility` is `farm`. A friend receives only their own id. */
        SharedFriendIds: string[];
        Placemark: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            farmId: string;
            farmName: string;
            /** Format: uuid */
            creatorId: string;
            /** @description Null for a former member. */
            creator: components["schemas"]["Person"] | null;
            type: components["schemas"]["PlacemarkType"];
            name: string;
            note: string;
            lat: components["schemas"]["Latitude"];
            lng: components["schemas"]["Longitude"];
            visibility: components["schemas"]["PlacemarkVisibility"];
            sharedFriendIds: components["schemas"]["SharedFriendIds"];
            photos: components["schemas"]["Photo"][];
            /** @description Increases with every write, so that a client can order replies and events. */
            revision: number;
            /** Format: date-time */
            createdAt: string;
            /**
             * Format: date-time
             * @description The time of the latest edit. Photos do not change it.
             */
            updatedAt: string;
            /** @description Present in the reply to an edit. True if the edit replaced a version newer than its `baseUpdatedAt`. */
            overwroteChange?: boolean;
        };
        PlacemarkList: {
            items: components["schemas"]["Placemark"][];
            nextCursor: string | null;
        };
        PlacemarkCreation: {
            /** Format: uuid */
            id: string;
            type: components["schemas"]["PlacemarkType"];
            name: components["schemas"]["PlacemarkName"];
            note?: components["schemas"]["PlacemarkNote"];
            lat: components["schemas"]["Latitude"];
            lng: components["schemas"]["Longitude"];
            visibility: components["schemas"]["PlacemarkVisibility"];
            sharedFriendIds?: components["schemas"]["SharedFriendIds"];
            /**
             * Format: date-time
             * @description When the user acted. Capped at the server's time.
             */
            updatedAt?: string;
        };
        PlacemarkUpdate: {
            type?: components["schemas"]["PlacemarkType"];
            name?: components["schemas"]["PlacemarkName"];
            note?: components["schemas"]["PlacemarkNote"];
            lat?: components["schemas"]["Latitude"];
            lng?: components["schemas"]["Longitude"];
            visibility?: components["schemas"]["PlacemarkVisibility"];
            sharedFriendIds?: components["schemas"]["SharedFriendIds"];
            /**
             * Format: date-time
             * @description When the user acted. Capped at the server's time.
             */
            updatedAt: string;
            /**
             * Format: date-time
             * @description The `updatedAt` that the user saw.
             */
            baseUpdatedAt?: string;
        };
        /** @description The placemark was deleted, or is no longer shared with the recipient. */
        PlacemarkRemoval: {
            /** Format: uuid */
            id: string;
        };
        TaskTitle: string;
        TaskNotes: string;
        TaskComment: string;
        /** @enum {string} */
        TaskStatus: "open" | "inProgress" | "done" | "cancelled";
        /**
         * @description `done` selects done and cancelled tasks; the others select open and in-progress tasks.
         * @enum {string}
         */
        TaskFilter: "mine" | "assignedByMe" | "all" | "done";
        Task: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            farmId: string;
            farmName: string;
            /** Format: uuid */
            creatorId: string;
            /** @description Null for a former member. */
            creator: components["schemas"]["Person"] | null;
            /** Format: uuid */
            assigneeId: string;
            /** @description Null for a former member. */
            assignee: components["schemas"]["Person"] | null;
            title: string;
            notes: string;
            /** Format: date-time */
            dueAt: string | null;
            /**
             * Format: uuid
             * @description The placemark may be deleted or hidden from the caller.
             */
            placemarkId: string | null;
            /** Format: uuid */
            machineId: string | null;
            /** @description For a friend, who cannot list the farm's machines. */
            machineName: string | null;
            status: components["schemas"]["TaskStatus"];
            commentCount: number;
            /** @description The `seq` of the task's latest event. */
            version: number;
            /** Format: date-time */
            createdAt: string;
            /**
             * Format: date-time
             * @description The time of the latest edit or status change. It never decreases.
             */
            updatedAt: string;
            /**
             * Format: date-time
             * @description Set while the task is done or cancelled.
             */
            finishedAt: string | null;
            /** @description Only in the reply to an edit. True if the edit replaced a change made after `baseUpdatedAt`. */
            overwroteChange?: boolean;
        };
        TaskList: {
            items: components["schemas"]["Task"][];
            nextCursor: string | null;
        };
        TaskCreation: {
            /** Format: uuid */
            id: string;
            title: components["schemas"]["TaskTitle"];
            /**
             * Format: uuid
             * @description A member or an accepted friend of the farm.
             */
            assigneeId: string;
            notes?: components["schemas"]["TaskNotes"];
            /** Format: date-time */
            dueAt?: string | null;
            /** Format: uuid */
            placemarkId?: string | null;
            /** Format: uuid */
            machineId?: string | null;
            /**
             * Format: date-time
             * @description When the user created the task. Capped at the server's time.
             */
            updatedAt?: string;
        };
        TaskUpdate: {
            title?: components["schemas"]["TaskTitle"];
            /** Format: uuid */
            assigneeId?: string;
            notes?: components["schemas"]["TaskNotes"];
            /** Format: date-time */
            dueAt?: string | null;
            /** Format: uuid */
            placemarkId?: string | null;
            /** Format: uuid */
            machineId?: string | null;
            /**
             * Format: date-time
             * @description When the user made the edit. Capped at the server's time.
             */
            updatedAt: string;
            /**
             * Format: date-time
             * @description The `updatedAt` of the task that the user saw.
             */
            baseUpdatedAt?: string;
        };
        /** @enum {string} */
        TaskEventKind: "created" | "statusChanged" | "comment" | "photo" | "edited" | "reassigned";
        TaskEvent: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            taskId: string;
            /** @description Counts the task's events from 1. */
            seq: number;
            /** Format: uuid */
            actorId: string;
            /** @description Null for a former member. */
            actor: components["schemas"]["Person"] | null;
            kind: components["schemas"]["TaskEventKind"];
            /** @description `statusChanged`: the new status. `comment`: the text. `photo`: the photo's id. `edited`: the names of the changed fields, separated by commas. `reassigned`: the new assignee's id. `created`: empty. */
            value: string;
            /** Format: date-time */
            at: string;
            /** @description Only with `reassigned`; absent for a former member. */
            assignee?: components["schemas"]["Person"];
            /** @description Only in the reply to a create. The task in its current state. */
            task?: components["schemas"]["Task"];
        };
        TaskEventList: {
            items: components["schemas"]["TaskEvent"][];
            nextCursor: string | null;
        };
        /** @description `value` is the new status or the text of the comment. */
        TaskEventCreation: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            kind: "statusChanged" | "comment";
            value: components["schemas"]["TaskComment"];
            /**
             * Format: date-time
             * @description When the user acted. Capped at the server's time.
             */
            at?: string;
        };
        /** @enum {string} */
        FriendshipStatus: "pending" | "accepted";
        Friendship: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            farmId: string;
            farmName: string;
            /** Format: uuid */
            providerUserId: string;
            provider: components["schemas"]["Person"];
            status: components["schemas"]["FriendshipStatus"];
            /** Format: date-time */
            createdAt: string;
        };
        FriendshipList: {
            items: components["schemas"]["Friendship"][];
        };
        FriendshipRequest: {
            friendCode: components["schemas"]["TypedCode"];
        };
        ChatContact: {
            person: components["schemas"]["Person"];
            /** Format: uuid */
            farmId: string;
            farmName: string;
            /**
             * @description What the person is to that farm.
             * @enum {string}
             */
            relation: "admin" | "member" | "friend";
        };
        ChatContactList: {
            items: components["schemas"]["ChatContact"][];
        };
        /** @enum {string} */
        ConversationKind: "farmGroup" | "direct";
        Conversation: {
            /**
             * Format: uuid
             * @description The farm chat has the id of its farm.
             */
            id: string;
            kind: components["schemas"]["ConversationKind"];
            /** Format: uuid */
            farmId: string;
            farmName: string;
            participantIds: string[];
            /** @description Those of `participantIds` who are still members or friends. Any other sender is a former member. */
            participants: components["schemas"]["Person"][];
            /** @description A closed conversation can be read but accepts no message. */
            isClosed: boolean;
            lastSeq: components["schemas"]["MessageSeq"];
            readSeq: components["schemas"]["MessageSeq"];
            /** @description The number of other users' messages after `readSeq`. */
            unreadCount: number;
            lastMessage: components["schemas"]["Message"] | null;
        };
        ConversationList: {
            items: components["schemas"]["Conversation"][];
        };
        DirectConversationRequest: {
            /** Format: uuid */
            userId: string;
        };
        ConversationSubscription: {
            conversationIds: string[];
        };
        /** @enum {string} */
        MessageKind: "text" | "photo" | "placemark";
        MessageText: string;
        /** @description The messages of a conversation are numbered from 1 without gaps. */
        MessageSeq: number;
        /** @description Requires `text`, `photoId` or `placemarkId`, according to `kind`. Any kind can have `text`. */
        MessageCreation: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            conversationId: string;
            kind: components["schemas"]["MessageKind"];
            text?: components["schemas"]["MessageText"];
            /**
             * Format: uuid
             * @description The photo is uploaded after its message.
             */
            photoId?: string | null;
            /** Format: uuid */
            placemarkId?: string | null;
            /**
             * Format: date-time
             * @description When the user wrote it. Limited to the interval from the previous message to the server's time.
             */
            createdAt?: string;
        };
        Message: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            conversationId: string;
            /** Format: uuid */
            senderId: string;
            kind: components["schemas"]["MessageKind"];
            text: string;
            /** Format: uuid */
            photoId: string | null;
            /** @description Null until it is uploaded. */
            photo: components["schemas"]["Photo"] | null;
            /**
             * Format: uuid
             * @description Grants no access to the placemark.
             */
            placemarkId: string | null;
            seq: components["schemas"]["MessageSeq"];
            /** Format: date-time */
            createdAt: string;
        };
        MessageList: {
            items: components["schemas"]["Message"][];
            nextCursor: string | null;
        };
        /** @description Marks the messages up to `seq` as read. A marker never moves back or beyond the last message. */
        ReadMarker: {
            /** Format: uuid */
            conversationId: string;
            seq: components["schemas"]["MessageSeq"];
        };
        /** @description Sent to all connections of a user whose marker has moved. */
        ReadState: {
            /** Format: uuid */
            conversationId: string;
            lastSeq: components["schemas"]["MessageSeq"];
            readSeq: components["schemas"]["MessageSeq"];
            unreadCount: number;
        };
        PasskeyName: string;
        /** @description The JSON form of a WebAuthn dictionary, with base64url strings for binary values. */
        WebAuthnObject: {
            [key: string]: unknown;
        };
        PasskeyCeremony: {
            options: components["schemas"]["WebAuthnObject"];
        };
        PasskeyAssertion: {
            credential: components["schemas"]["WebAuthnObject"];
        };
        PasskeyRegistration: {
            name: components["schemas"]["PasskeyName"];
            credential: components["schemas"]["WebAuthnObject"];
        };
        Passkey: {
            /** Format: uuid */
            id: string;
            /** @description The device on which the passkey was created. */
            name: string;
            /** @description Whether the authenticator reported a backup at its latest use. */
            isSynced: boolean;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            lastUsedAt: string | null;
        };
        PasskeyList: {
            items: components["schemas"]["Passkey"][];
        };
        AppleAssociation: {
            webcredentials: {
                apps: string[];
            };
        };
        AndroidAssetLink: {
            relation: string[];
            target: components["schemas"]["AndroidAssetLinkTarget"];
        };
        AndroidAssetLinkTarget: {
            namespace: string;
            package_name: string;
            sha256_cert_fingerprints: string[];
        };
        /** @description The payload of each socket event that a client emits. */
        ClientEvents: {
            "location:update"?: components["schemas"]["LocationUpdate"];
            join?: components["schemas"]["ConversationSubscription"];
            "message:send"?: components["schemas"]["MessageCreation"];
            read?: components["schemas"]["ReadMarker"];
        };
        /** @description The payload of each socket event that the server emits. */
        ServerEvents: {
            "collection:changed"?: components["schemas"]["CollectionChange"];
            "location:changed"?: components["schemas"]["LocationFix"];
            "location:cleared"?: components["schemas"]["LocationRemoval"];
            "notification:new"?: components["schemas"]["Notification"];
            "track:changed"?: components["schemas"]["TrackChange"];
            "placemark:changed"?: components["schemas"]["Placemark"];
            "placemark:removed"?: components["schemas"]["PlacemarkRemoval"];
            "task:changed"?: components["schemas"]["Task"];
            "message:new"?: components["schemas"]["Message"];
            "message:changed"?: components["schemas"]["Message"];
            "conversation:read"?: components["schemas"]["ReadState"];
        };
    };
    responses: {
        /** @description The request failed. */
        Error: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["ErrorBody"];
            };
        };
    };
    parameters: {
        Id: string;
        FarmId: string;
        UserId: string;
        /** @description The `nextCursor` of the previous page. */
        Cursor: string;
    };
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type ErrorBody = components['schemas']['ErrorBody'];
export type Acknowledgement = components['schemas']['Acknowledgement'];
export type CollectionChange = components['schemas']['CollectionChange'];
export type Collection = components['schemas']['Collection'];
export type Latitude = components['schemas']['Latitude'];
export type Longitude = components['schemas']['Longitude'];
export type Colour = components['schemas']['Colour'];
export type Email = components['schemas']['Email'];
export type SignInCodeRequest = components['schemas']['SignInCodeRequest'];
export type SignInCodeVerification = components['schemas']['SignInCodeVerification'];
export type Session = components['schemas']['Session'];
export type SharingUpdate = components['schemas']['SharingUpdate'];
export type LocationUpdate = components['schemas']['LocationUpdate'];
export type LocationFix = components['schemas']['LocationFix'];
export type LocationFixList = components['schemas']['LocationFixList'];
export type LocationRemoval = components['schemas']['LocationRemoval'];
export type DisplayName = components['schemas']['DisplayName'];
export type FarmName = components['schemas']['FarmName'];
export type TypedCode = components['schemas']['TypedCode'];
export type Role = components['schemas']['Role'];
export type User = components['schemas']['User'];
export type Person = components['schemas']['Person'];
export type Farm = components['schemas']['Farm'];
export type Membership = components['schemas']['Membership'];
export type Me = components['schemas']['Me'];
export type Member = components['schemas']['Member'];
export type MemberList = components['schemas']['MemberList'];
export type ProfileUpdate = components['schemas']['ProfileUpdate'];
export type FarmCreation = components['schemas']['FarmCreation'];
export type FarmJoin = components['schemas']['FarmJoin'];
export type FarmTransfer = components['schemas']['FarmTransfer'];
export type RoleUpdate = components['schemas']['RoleUpdate'];
export type PhotoOwnerType = components['schemas']['PhotoOwnerType'];
export type PhotoSize = components['schemas']['PhotoSize'];
export type PhotoUpload = components['schemas']['PhotoUpload'];
export type Photo = components['schemas']['Photo'];
export type Notification = components['schemas']['Notification'];
export type NotificationList = components['schemas']['NotificationList'];
export type MachineName = components['schemas']['MachineName'];
export type MachineKind = components['schemas']['MachineKind'];
export type Machine = components['schemas']['Machine'];
export type MachineList = components['schemas']['MachineList'];
export type MachineCreation = components['schemas']['MachineCreation'];
export type MachineUpdate = components['schemas']['MachineUpdate'];
export type TrackSessionState = components['schemas']['TrackSessionState'];
export type TrackEndReason = components['schemas']['TrackEndReason'];
export type TrackSession = components['schemas']['TrackSession'];
export type TrackDistance = components['schemas']['TrackDistance'];
export type TrackSessionList = components['schemas']['TrackSessionList'];
export type TrackSessionCreation = components['schemas']['TrackSessionCreation'];
export type TrackSessionStop = components['schemas']['TrackSessionStop'];
export type TrackPoint = components['schemas']['TrackPoint'];
export type TrackPointBatch = components['schemas']['TrackPointBatch'];
export type TrackChunk = components['schemas']['TrackChunk'];
export type TrackLineUpdate = components['schemas']['TrackLineUpdate'];
export type TrackChange = components['schemas']['TrackChange'];
export type PlacemarkType = components['schemas']['PlacemarkType'];
export type PlacemarkVisibility = components['schemas']['PlacemarkVisibility'];
export type PlacemarkName = components['schemas']['PlacemarkName'];
export type PlacemarkNote = components['schemas']['PlacemarkNote'];
export type SharedFriendIds = components['schemas']['SharedFriendIds'];
export type Placemark = components['schemas']['Placemark'];
export type PlacemarkList = components['schemas']['PlacemarkList'];
export type PlacemarkCreation = components['schemas']['PlacemarkCreation'];
export type PlacemarkUpdate = components['schemas']['PlacemarkUpdate'];
export type PlacemarkRemoval = components['schemas']['PlacemarkRemoval'];
export type TaskTitle = components['schemas']['TaskTitle'];
export type TaskNotes = components['schemas']['TaskNotes'];
export type TaskComment = components['schemas']['TaskComment'];
export type TaskStatus = components['schemas']['TaskStatus'];
export type TaskFilter = components['schemas']['TaskFilter'];
export type Task = components['schemas']['Task'];
export type TaskList = components['schemas']['TaskList'];
export type TaskCreation = components['schemas']['TaskCreation'];
export type TaskUpdate = components['schemas']['TaskUpdate'];
export type TaskEventKind = components['schemas']['TaskEventKind'];
export type TaskEvent = components['schemas']['TaskEvent'];
export type TaskEventList = components['schemas']['TaskEventList'];
export type TaskEventCreation = components['schemas']['TaskEventCreation'];
export type FriendshipStatus = components['schemas']['FriendshipStatus'];
export type Friendship = components['schemas']['Friendship'];
export type FriendshipList = components['schemas']['FriendshipList'];
export type FriendshipRequest = components['schemas']['FriendshipRequest'];
export type ChatContact = components['schemas']['ChatContact'];
export type ChatContactList = components['schemas']['ChatContactList'];
export type ConversationKind = components['schemas']['ConversationKind'];
export type Conversation = components['schemas']['Conversation'];
export type ConversationList = components['schemas']['ConversationList'];
export type DirectConversationRequest = components['schemas']['DirectConversationRequest'];
export type ConversationSubscription = components['schemas']['ConversationSubscription'];
export type MessageKind = components['schemas']['MessageKind'];
export type MessageText = components['schemas']['MessageText'];
export type MessageSeq = components['schemas']['MessageSeq'];
export type MessageCreation = components['schemas']['MessageCreation'];
export type Message = components['schemas']['Message'];
export type MessageList = components['schemas']['MessageList'];
export type ReadMarker = components['schemas']['ReadMarker'];
export type ReadState = components['schemas']['ReadState'];
export type PasskeyName = components['schemas']['PasskeyName'];
export type WebAuthnObject = components['schemas']['WebAuthnObject'];
export type PasskeyCeremony = components['schemas']['PasskeyCeremony'];
export type PasskeyAssertion = components['schemas']['PasskeyAssertion'];
export type PasskeyRegistration = components['schemas']['PasskeyRegistration'];
export type Passkey = components['schemas']['Passkey'];
export type PasskeyList = components['schemas']['PasskeyList'];
export type AppleAssociation = components['schemas']['AppleAssociation'];
export type AndroidAssetLink = components['schemas']['AndroidAssetLink'];
export type AndroidAssetLinkTarget = components['schemas']['AndroidAssetLinkTarget'];
export type ClientEvents = components['schemas']['ClientEvents'];
export type ServerEvents = components['schemas']['ServerEvents'];
export type ResponseError = components['responses']['Error'];
export type ParameterId = components['parameters']['Id'];
export type ParameterFarmId = components['parameters']['FarmId'];
export type ParameterUserId = components['parameters']['UserId'];
export type ParameterCursor = components['parameters']['Cursor'];
export type $defs = Record<string, never>;
export interface operations {
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The database is reachable. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    requestSignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInCodeRequest"];
            };
        };
        responses: {
            /** @description The code was sent. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    verifySignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInCodeVerification"];
            };
        };
        responses: {
            /** @description The new session. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    setSharing: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SharingUpdate"];
            };
        };
        responses: {
            /** @description The caller's membership. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Membership"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    updateLocation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LocationUpdate"];
            };
        };
        responses: {
            /** @description The fix was stored, or dropped as inaccurate or older than the stored one. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    listLocations: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                farmId: components["parameters"]["FarmId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The fixes. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LocationFixList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    signOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The token is revoked. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getMe: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The caller. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Me"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The account is deleted and all its tokens are revoked. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    updateProfile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProfileUpdate"];
            };
        };
        responses: {
            /** @description The changed user. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createFarm: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FarmCreation"];
            };
        };
        responses: {
            /** @description The new farm. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Farm"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    joinFarm: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FarmJoin"];
            };
        };
        responses: {
            /** @description The joined farm. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Farm"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listMembers: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                farmId: components["parameters"]["FarmId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The members. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MemberList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    removeMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                farmId: components["parameters"]["FarmId"];
                userId: components["parameters"]["UserId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The membership has ended. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    changeMemberRole: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                farmId: components["parameters"]["FarmId"];
                userId: components["parameters"]["UserId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RoleUpdate"];
            };
        };
        responses: {
            /** @description The changed member. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Member"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    replaceInviteCode: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                farmId: components["parameters"]["FarmId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The farm with its new code. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Farm"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    transferFarm: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                farmId: components["parameters"]["FarmId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FarmTransfer"];
            };
        };
        responses: {
            /** @description The farm with its new owner. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Farm"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteFarm: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                farmId: components["parameters"]["FarmId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The farm is deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    uploadPhoto: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["PhotoUpload"];
            };
        };
        responses: {
            /** @description The stored photo. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Photo"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getPhoto: {
        parameters: {
            query?: {
                size?: components["schemas"]["PhotoSize"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The JPEG. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": string;
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deletePhoto: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The photo was deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    listNotifications: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The highest `seq` that the client has received. */
                afterSeq?: number;
                /** @description Omits notifications that were created before this time. */
                since?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page of notifications. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listMachines: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                farmId: components["parameters"]["FarmId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The machines. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MachineList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createMachine: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                farmId: components["parameters"]["FarmId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MachineCreation"];
            };
        };
        responses: {
            /** @description The stored machine. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Machine"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    updateMachine: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MachineUpdate"];
            };
        };
        responses: {
            /** @description The changed machine. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Machine"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createTrackSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TrackSessionCreation"];
            };
        };
        responses: {
            /** @description The stored session. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TrackSession"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getTrackSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The session. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TrackSession"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    appendTrackPoints: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TrackPointBatch"];
            };
        };
        responses: {
            /** @description The session with its new distance. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TrackSession"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    stopTrackSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TrackSessionStop"];
            };
        };
        responses: {
            /** @description The ended session. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TrackSession"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getTrackLine: {
        parameters: {
            query?: {
                sinceRevision?: number;
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The changed chunks. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TrackLineUpdate"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getTrackDistance: {
        parameters: {
            query: {
                at: string;
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The distance up to the last point that was recorded until then. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TrackDistance"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listTrackSessions: {
        parameters: {
            query?: {
                from?: string;
                to?: string;
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path: {
                farmId: components["parameters"]["FarmId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page of sessions. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TrackSessionList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createPlacemark: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                farmId: components["parameters"]["FarmId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PlacemarkCreation"];
            };
        };
        responses: {
            /** @description The stored placemark. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Placemark"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listPlacemarks: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PlacemarkList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getPlacemark: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The placemark. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Placemark"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deletePlacemark: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The placemark is deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    updatePlacemark: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PlacemarkUpdate"];
            };
        };
        responses: {
            /** @description The placemark, with `overwroteChange`. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Placemark"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    sharePlacemark: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                userId: components["parameters"]["UserId"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The placemark. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Placemark"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createTask: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                farmId: components["parameters"]["FarmId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TaskCreation"];
            };
        };
        responses: {
            /** @description The stored task. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Task"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listTasks: {
        parameters: {
            query?: {
                /** @description Defaults to `all`. */
                filter?: components["schemas"]["TaskFilter"];
                /** @description The page size. Defaults to 50. */
                limit?: number;
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page of tasks. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TaskList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getTask: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The task. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Task"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    updateTask: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TaskUpdate"];
            };
        };
        responses: {
            /** @description The task, with `overwroteChange`. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Task"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listTaskEvents: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page of events. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TaskEventList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createTaskEvent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TaskEventCreation"];
            };
        };
        responses: {
            /** @description The stored event, with `task`. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TaskEvent"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    requestFriendship: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                farmId: components["parameters"]["FarmId"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FriendshipRequest"];
            };
        };
        responses: {
            /** @description The friendship. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Friendship"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listFriendships: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The friendships, oldest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FriendshipList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    endFriendship: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The friendship is deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    acceptFriendship: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The accepted friendship. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Friendship"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listConversations: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The conversations. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConversationList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    openDirectConversation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DirectConversationRequest"];
            };
        };
        responses: {
            /** @description The conversation. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Conversation"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listMessages: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                beforeSeq?: components["schemas"]["MessageSeq"];
                afterSeq?: components["schemas"]["MessageSeq"];
                /** @description Defaults to 50. */
                limit?: number;
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page of messages. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessageList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    sendMessage: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MessageCreation"];
            };
        };
        responses: {
            /** @description The stored message. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Message"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listChatContacts: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The contacts. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChatContactList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    beginPasskeySignIn: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The options. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PasskeyCeremony"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    finishPasskeySignIn: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasskeyAssertion"];
            };
        };
        responses: {
            /** @description The new session. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    beginPasskeyRegistration: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The options. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PasskeyCeremony"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listPasskeys: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The passkeys. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PasskeyList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    finishPasskeyRegistration: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasskeyRegistration"];
            };
        };
        responses: {
            /** @description The new passkey. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Passkey"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deletePasskey: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The passkey is deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getAppleAssociation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The association file. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AppleAssociation"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listAndroidAssetLinks: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The Digital Asset Links statements. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AndroidAssetLink"][];
                };
            };
            default: components["responses"]["Error"];
        };
    };
}
