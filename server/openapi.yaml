openapi: 3.0.3
info:
  title: Fieldstone API
  version: 0.1.0
  description: Accounts, workspaces, offline-first sync and files. Timestamps are ISO 8601 in UTC.
servers:
  - url: /
security:
  - bearerToken: []

paths:
  /health:
    get:
      operationId: getHealth
      summary: Answers 200 when the server and its database are ready.
      security: []
      responses:
        '200':
          description: Ready.
          content:
            application/json:
              schema:
                type: object
                required: [status, service]
                properties:
                  status: { type: string, enum: [ok] }
                  service: { type: string, enum: [fieldstone] }
        default: { $ref: '#/components/responses/Error' }

  /join:
    get:
      operationId: getJoinPage
      summary: The page that invitation and mention mails link to. It opens the app on this server.
      security: []
      # Mail gateways append their own parameters to links.
      x-eov-allow-unknown-query-parameters: true
      parameters:
        - name: email
          in: query
          allowEmptyValue: true
          allowReserved: true
          schema: { type: string }
      responses:
        '200':
          description: An HTML page.
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }

  /auth/code:
    post:
      operationId: requestCode
      summary: Mails a six-digit sign-in code.
      description: Errors are `invalid_request`, `rate_limited` and `mail_unavailable`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { type: string }
      responses:
        '200':
          description: The same answer whether or not the address may sign in.
          content:
            application/json:
              schema:
                type: object
                properties:
                  isSsoRequired:
                    type: boolean
                    description: The domain requires single sign-on. Only admins receive a code.
        default: { $ref: '#/components/responses/Error' }

  /auth/verify:
    post:
      operationId: verifyCode
      summary: Exchanges a sign-in code for a session token.
      description: Errors are `invalid_request`, `invalid_code` and `rate_limited`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, code]
              properties:
                email: { type: string }
                code: { type: string }
                device: { $ref: '#/components/schemas/Device' }
      responses:
        '200':
          description: Signed in.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInResult' }
        default: { $ref: '#/components/responses/Error' }

  /auth/sso:
    get:
      operationId: startSso
      summary: Starts single sign-on at the provider of the address's domain.
      description: Errors are `invalid_request`, `sso_not_configured`, `sso_failed` and `rate_limited`.
      security: []
      parameters:
        - name: email
          in: query
          required: true
          allowReserved: true
          schema: { type: string }
        - name: challenge
          in: query
          required: true
          description: The SHA-256 of a random verifier that only this device holds.
          schema: { type: string, pattern: '^[0-9a-f]{64}$' }
        - name: prompt
          in: query
          description: Asks the provider to ignore its current session.
          schema: { type: string, enum: [login] }
      responses:
        '200':
          description: The provider's sign-in page, for a request that prefers JSON.
          content:
            application/json:
              schema:
                type: object
                required: [url]
                properties:
                  url: { type: string }
        '302': { description: A redirect to the provider's sign-in page. }
        default: { $ref: '#/components/responses/Error' }

  /auth/sso/callback:
    get:
      operationId: receiveSsoCallback
      summary: The redirect address of every identity provider.
      security: []
      # openid-client validates the parameters, which differ between providers.
      x-eov-allow-unknown-query-parameters: true
      responses:
        '200':
          description: An HTML page that opens `fieldstone://sso?code=`, after a refusal too.
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }

  /auth/sso/exchange:
    post:
      operationId: exchangeSsoCode
      summary: Exchanges the callback's single-use code for a session token.
      description: Errors are `sso_expired`, and `sso_failed` with the provider's message.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [code, verifier]
              properties:
                code: { type: string }
                verifier: { type: string, minLength: 43, maxLength: 128 }
                device: { $ref: '#/components/schemas/Device' }
      responses:
        '200':
          description: Signed in for at most 30 days.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInResult' }
        default: { $ref: '#/components/responses/Error' }

  /auth/sign-out:
    post:
      operationId: signOut
      summary: Ends this session, also when it has expired, and closes its sockets.
      responses:
        '204': { description: Signed out. }
        default: { $ref: '#/components/responses/Error' }

  /me:
    get:
      operationId: getProfile
      summary: Returns the signed-in user.
      responses:
        '200': { $ref: '#/components/responses/Profile' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateProfile
      summary: Changes the given properties. A new name reaches other members through pull.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              anyOf:
                - required: [displayName]
                - required: [emailsNotifications]
              properties:
                displayName: { type: string }
                emailsNotifications: { type: boolean }
      responses:
        '200': { $ref: '#/components/responses/Profile' }
        default: { $ref: '#/components/responses/Error' }

  /workspaces:
    get:
      operationId: listWorkspaces
      summary: Lists the workspaces in which the user is an active member.
      responses:
        '200':
          description: The workspaces, without deleted ones.
          content:
            application/json:
              schema:
                type: object
                required: [workspaces, user, serverTime, syncEpoch]
                properties:
                  workspaces:
                    type: array
                    items: { $ref: '#/components/schemas/WorkspaceSummary' }
                  user: { $ref: '#/components/schemas/User' }
                  serverTime: { $ref: '#/components/schemas/Timestamp' }
                  syncEpoch:
                    type: string
                    description: Changes when the database is restored from a backup.
        default: { $ref: '#/components/responses/Error' }

  /workspaces/{workspaceId}/members:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
    post:
      operationId: inviteMember
      summary: Invites an address. Owners only.
      description: Errors include `already_member`, `user_deactivated` and `guests_not_allowed`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, role]
              properties:
                email: { type: string }
                role: { $ref: '#/components/schemas/Role' }
      responses:
        '201': { $ref: '#/components/responses/Member' }
        default: { $ref: '#/components/responses/Error' }

  /workspaces/{workspaceId}/members/{membershipId}:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
      - name: membershipId
        in: path
        required: true
        schema: { $ref: '#/components/schemas/Id' }
    patch:
      operationId: changeMemberRole
      summary: Changes a role. Owners only.
      description: Errors include `last_owner`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [role]
              properties:
                role: { $ref: '#/components/schemas/Role' }
      responses:
        '200': { $ref: '#/components/responses/Member' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeMember
      summary: Removes a member. Owners remove anyone; every member can remove themselves.
      description: Errors include `last_owner`.
      responses:
        '204': { description: Removed. }
        default: { $ref: '#/components/responses/Error' }

  /sync/push:
    post:
      operationId: pushChanges
      summary: Applies an ordered batch of items in one transaction.
      description: The body may be gzip-compressed, and is at most 10 MB after decompression.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [workspaceId, batchId, items]
              properties:
                workspaceId: { $ref: '#/components/schemas/Id' }
                batchId: { $ref: '#/components/schemas/Id' }
                skipAutomations: { type: boolean }
                items:
                  type: array
                  maxItems: 5000
                  items:
                    description: >-
                      `{type: "value.<set|add|remove>", rowId, fieldId, data, updatedAt}`, or
                      `{type: "<record>.<action>", id, data}`. There is no schema here because the
                      server checks each item on its own, so that a malformed one fails alone.
      responses:
        '200':
          description: One result per item, in order. A repeated `batchId` gets the first results.
          content:
            application/json:
              schema:
                type: object
                required: [results, serverTime]
                properties:
                  results:
                    type: array
                    items: { $ref: '#/components/schemas/ItemResult' }
                  serverTime: { $ref: '#/components/schemas/Timestamp' }
        default: { $ref: '#/components/responses/Error' }

  /sync/pull:
    get:
      operationId: pullChanges
      summary: Returns the next page of a workspace's changes.
      description: Errors include `not_found` for a non-member, and `cursor_expired`.
      parameters:
        - name: workspaceId
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Id' }
        - name: since
          in: query
          description: The previous page's cursor. Without it the pull starts from the beginning.
          allowEmptyValue: true
          allowReserved: true
          schema: { type: string }
      responses:
        '200':
          description: A page, read from one snapshot.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PullPage' }
        default: { $ref: '#/components/responses/Error' }

  /attachments:
    post:
      operationId: uploadAttachment
      summary: Stores the content of an attachment, and creates its record if there is none.
      description: >-
        Only the attachment's creator may upload. The other parts must precede `file`. An attachment
        that is already uploaded or deleted is returned unchanged. Errors include
        `payload_too_large` above 25 MB.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [id, workspaceId, file]
              properties:
                id: { $ref: '#/components/schemas/Id' }
                workspaceId: { $ref: '#/components/schemas/Id' }
                name: { type: string, maxLength: 255, description: Defaults to the name of `file`. }
                file: { type: string, format: binary }
      responses:
        '200':
          description: The attachment, with its `workspaceId`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Attachment' }
        default: { $ref: '#/components/responses/Error' }

  /attachments/{attachmentId}:
    parameters:
      - $ref: '#/components/parameters/AttachmentId'
    get:
      operationId: downloadAttachment
      summary: Returns the uploaded bytes. Members only; `not_found` until uploaded.
      responses:
        '200': { $ref: '#/components/responses/File' }
        '206': { $ref: '#/components/responses/File' }
        default: { $ref: '#/components/responses/Error' }

  /attachments/{attachmentId}/thumbnail:
    parameters:
      - $ref: '#/components/parameters/AttachmentId'
    get:
      operationId: downloadThumbnail
      summary: Returns an upright JPEG of up to 512 pixels a side, when `hasThumbnail` is true.
      responses:
        '200': { $ref: '#/components/responses/File' }
        '206': { $ref: '#/components/responses/File' }
        default: { $ref: '#/components/responses/Error' }

  /attachments/{attachmentId}/preview:
    parameters:
      - $ref: '#/components/parameters/AttachmentId'
    get:
      operationId: downloadPreview
      summary: Returns an upright JPEG of up to 2048 pixels a side, when `hasThumbnail` is true.
      responses:
        '200': { $ref: '#/components/responses/File' }
        '206': { $ref: '#/components/responses/File' }
        default: { $ref: '#/components/responses/Error' }

  /notifications:
    get:
      operationId: listNotifications
      summary: Lists the user's notifications in all their workspaces, newest first.
      parameters:
        - name: cursor
          in: query
          description: The previous page's `nextCursor`.
          schema: { $ref: '#/components/schemas/Id' }
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 200, default: 50 }
      responses:
        '200':
          description: A page. `nextCursor` is null on the last one.
          content:
            application/json:
              schema:
                type: object
                required: [notifications, nextCursor]
                properties:
                  notifications:
                    type: array
                    items: { $ref: '#/components/schemas/Notification' }
                  nextCursor: { $ref: '#/components/schemas/OptionalId' }
        default: { $ref: '#/components/responses/Error' }

  /admin/overview:
    get:
      operationId: getAdminOverview
      summary: Returns the figures of the admin's organization.
      description: >-
        Every operation under `/admin` answers `forbidden` to a user who is not an admin, and
        `not_found` for a record of another organization.
      responses:
        '200':
          description: The overview.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdminOverview' }
        default: { $ref: '#/components/responses/Error' }

  /admin/policy:
    get:
      operationId: getPolicy
      summary: Returns the organization's policy.
      responses:
        '200':
          description: The policy.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Policy' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updatePolicy
      summary: Changes the organization's policy.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [allowsGuestInvitations]
              properties:
                allowsGuestInvitations: { type: boolean }
      responses:
        '200':
          description: The policy.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Policy' }
        default: { $ref: '#/components/responses/Error' }

  /admin/users:
    get:
      operationId: listAdminUsers
      summary: Lists members and guests by name. Searches name and address.
      description: >-
        `activeMembers` are those who can receive a workspace.
      parameters:
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/PageCursor'
        - $ref: '#/components/parameters/PageLimit'
        - name: filter
          in: query
          schema:
            type: string
            enum: [all, admins, members, activeMembers, guests, deactivated]
            default: all
      responses:
        '200':
          description: A page. `nextCursor` is null on the last one.
          content:
            application/json:
              schema:
                type: object
                required: [users, nextCursor]
                properties:
                  users:
                    type: array
                    items: { $ref: '#/components/schemas/AdminUser' }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Error' }

  /admin/users/{userId}:
    parameters:
      - name: userId
        in: path
        required: true
        schema: { $ref: '#/components/schemas/Id' }
    get:
      operationId: getAdminUser
      summary: Returns a user with their devices and their workspaces in this organization.
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdminUserDetail' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateAdminUser
      summary: Activates or deactivates a user, or grants or removes the admin role.
      description: >-
        Errors include `last_admin`. A guest cannot be an admin.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              minProperties: 1
              properties:
                isActive: { type: boolean }
                isAdmin: { type: boolean }
      responses:
        '200':
          description: The changed user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdminUserDetail' }
        default: { $ref: '#/components/responses/Error' }

  /admin/devices:
    get:
      operationId: listAdminDevices
      summary: Lists members' signed-in devices by user name. Searches user, model and app version.
      parameters:
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/PageCursor'
        - $ref: '#/components/parameters/PageLimit'
        - name: filter
          in: query
          schema:
            type: string
            enum: [all, stale]
            default: all
      responses:
        '200':
          description: A page. `nextCursor` is null on the last one.
          content:
            application/json:
              schema:
                type: object
                required: [devices, nextCursor]
                properties:
                  devices:
                    type: array
                    items: { $ref: '#/components/schemas/AdminDevice' }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Error' }

  /admin/devices/{deviceId}:
    parameters:
      - name: deviceId
        in: path
        required: true
        schema: { $ref: '#/components/schemas/Id' }
    delete:
      operationId: eraseDevice
      summary: Signs out a member's device, which erases its data at its next contact.
      responses:
        '204': { description: Signed out. }
        default: { $ref: '#/components/responses/Error' }

  /admin/keys:
    get:
      operationId: listApiKeys
      summary: Lists API keys, newest first. Searches label and prefix.
      parameters:
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/PageCursor'
        - $ref: '#/components/parameters/PageLimit'
        - name: filter
          in: query
          schema:
            type: string
            enum: [all, active, revoked]
            default: all
      responses:
        '200':
          description: A page. `nextCursor` is null on the last one.
          content:
            application/json:
              schema:
                type: object
                required: [keys, nextCursor]
                properties:
                  keys:
                    type: array
                    items: { $ref: '#/components/schemas/ApiKey' }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createApiKey
      summary: Creates an API key, and mails the owners of its workspaces.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [label]
              properties:
                label: { type: string, description: 1 to 80 characters. }
                isReadOnly: { type: boolean, default: false }
                workspaceIds:
                  type: array
                  nullable: true
                  description: Absent or null means all workspaces, later ones too.
                  minItems: 1
                  maxItems: 200
                  uniqueItems: true
                  items: { $ref: '#/components/schemas/Id' }
      responses:
        '201':
          description: The only response that contains `key`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CreatedApiKey' }
        default: { $ref: '#/components/responses/Error' }

  /admin/keys/{keyId}:
    parameters:
      - name: keyId
        in: path
        required: true
        schema: { $ref: '#/components/schemas/Id' }
    delete:
      operationId: revokeApiKey
      summary: Revokes an API key. Repeating it changes nothing.
      responses:
        '204': { description: Revoked. }
        default: { $ref: '#/components/responses/Error' }

  /admin/workspaces:
    get:
      operationId: listAdminWorkspaces
      summary: Lists workspace metadata by name. Searches name and owners.
      parameters:
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/PageCursor'
        - $ref: '#/components/parameters/PageLimit'
        - name: filter
          in: query
          schema:
            type: string
            enum: [all, needsOwner, withGuests]
            default: all
      responses:
        '200':
          description: A page. `nextCursor` is null on the last one.
          content:
            application/json:
              schema:
                type: object
                required: [workspaces, nextCursor]
                properties:
                  workspaces:
                    type: array
                    items: { $ref: '#/components/schemas/AdminWorkspace' }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Error' }

  /admin/workspaces/{workspaceId}:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
    get:
      operationId: getAdminWorkspace
      summary: Returns the metadata of one workspace.
      responses:
        '200':
          description: The workspace.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdminWorkspace' }
        default: { $ref: '#/components/responses/Error' }

  /admin/workspaces/{workspaceId}/transfer:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
    post:
      operationId: transferWorkspace
      summary: Makes an active member of the organization the only owner.
      description: >-
        The previous owners become editors. They and the new owner are told by mail.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [userId]
              properties:
                userId: { $ref: '#/components/schemas/Id' }
      responses:
        '200':
          description: The changed workspace.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdminWorkspace' }
        default: { $ref: '#/components/responses/Error' }

  /admin/sso:
    get:
      operationId: getSsoSettings
      summary: Returns the domain and the single sign-on settings.
      responses:
        '200': { $ref: '#/components/responses/SsoSettings' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: setSsoRequirement
      summary: Requires single sign-on, or makes it optional. Admins keep e-mail codes.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [isRequired]
              properties:
                isRequired: { type: boolean }
      responses:
        '200': { $ref: '#/components/responses/SsoSettings' }
        default: { $ref: '#/components/responses/Error' }

  /admin/sso/provider:
    put:
      operationId: saveSsoProvider
      summary: Sets the identity provider.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SsoProviderInput' }
      responses:
        '200': { $ref: '#/components/responses/SsoSettings' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeSsoProvider
      summary: Turns single sign-on off and deletes the client secret.
      responses:
        '200': { $ref: '#/components/responses/SsoSettings' }
        default: { $ref: '#/components/responses/Error' }

  /admin/sso/test:
    post:
      operationId: testSsoConnection
      summary: Tests an identity provider without saving it.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SsoProviderInput' }
      responses:
        '200':
          description: The checks in order. Those after a failure are skipped.
          content:
            application/json:
              schema:
                type: object
                required: [isOk, checks]
                properties:
                  isOk: { type: boolean }
                  checks:
                    type: array
                    items:
                      type: object
                      required: [name, status]
                      properties:
                        name: { type: string, enum: [discovery, signingKeys, credentials] }
                        status: { type: string, enum: [passed, failed, skipped] }
                        message: { type: string, description: Why the check failed. }
        default: { $ref: '#/components/responses/Error' }

  /admin/sso/domain-claim:
    put:
      operationId: claimDomain
      summary: Starts a change of domain. The answer has the TXT record to publish.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [domain]
              properties:
                domain: { type: string }
      responses:
        '200': { $ref: '#/components/responses/SsoSettings' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: cancelDomainClaim
      summary: Abandons the change of domain.
      responses:
        '200': { $ref: '#/components/responses/SsoSettings' }
        default: { $ref: '#/components/responses/Error' }

  /admin/sso/domain-claim/verify:
    post:
      operationId: verifyDomainClaim
      summary: Looks up the TXT record, and makes the claimed domain the organization's domain.
      description: Errors include `domain_not_verified` and `domain_taken`.
      responses:
        '200': { $ref: '#/components/responses/SsoSettings' }
        default: { $ref: '#/components/responses/Error' }

  /admin/audit:
    get:
      operationId: listAuditEntries
      summary: Lists audit entries, newest first. Searches the sentence and the actor's address.
      parameters:
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/AuditActorId'
        - $ref: '#/components/parameters/AuditCategory'
        - $ref: '#/components/parameters/AuditAction'
        - $ref: '#/components/parameters/AuditFrom'
        - $ref: '#/components/parameters/AuditTo'
        - $ref: '#/components/parameters/PageCursor'
        - $ref: '#/components/parameters/PageLimit'
      responses:
        '200':
          description: A page. `nextCursor` is null on the last one.
          content:
            application/json:
              schema:
                type: object
                required: [entries, nextCursor]
                properties:
                  entries:
                    type: array
                    items: { $ref: '#/components/schemas/AuditEntry' }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Error' }

  /admin/audit/export:
    get:
      operationId: exportAuditEntries
      summary: Streams every matching entry as CSV, newest first.
      parameters:
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/AuditActorId'
        - $ref: '#/components/parameters/AuditCategory'
        - $ref: '#/components/parameters/AuditAction'
        - $ref: '#/components/parameters/AuditFrom'
        - $ref: '#/components/parameters/AuditTo'
      responses:
        '200':
          description: UTF-8 with a byte order mark.
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }

  /v1/workspaces:
    get:
      operationId: listKeyWorkspaces
      summary: Lists the workspaces that the key can use, by name.
      security: [{ apiKey: [] }]
      responses:
        '200':
          description: The workspaces.
          content:
            application/json:
              schema:
                type: object
                required: [workspaces]
                properties:
                  workspaces:
                    type: array
                    items:
                      type: object
                      required: [id, name, kind]
                      properties:
                        id: { $ref: '#/components/schemas/Id' }
                        name: { type: string }
                        kind: { $ref: '#/components/schemas/WorkspaceKind' }
        default: { $ref: '#/components/responses/Error' }

  /v1/workspaces/{workspaceId}/tables:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
    get:
      operationId: listKeyTables
      summary: Lists the workspace's tables.
      security: [{ apiKey: [] }]
      responses:
        '200':
          description: The tables.
          content:
            application/json:
              schema:
                type: object
                required: [tables]
                properties:
                  tables:
                    type: array
                    items: { $ref: '#/components/schemas/IntegrationTable' }
        default: { $ref: '#/components/responses/Error' }

  /v1/workspaces/{workspaceId}/tables/{tableId}/fields:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
      - $ref: '#/components/parameters/TableId'
    get:
      operationId: listKeyFields
      summary: Lists the table's fields.
      security: [{ apiKey: [] }]
      responses:
        '200':
          description: The fields.
          content:
            application/json:
              schema:
                type: object
                required: [fields]
                properties:
                  fields:
                    type: array
                    items: { $ref: '#/components/schemas/IntegrationField' }
        default: { $ref: '#/components/responses/Error' }

  /v1/workspaces/{workspaceId}/tables/{tableId}/rows:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
      - $ref: '#/components/parameters/TableId'
    get:
      operationId: listRows
      summary: Returns a page of the rows that meet every condition.
      security: [{ apiKey: [] }]
      parameters:
        - $ref: '#/components/parameters/RowFilter'
        - $ref: '#/components/parameters/RowSort'
        - $ref: '#/components/parameters/TimeZone'
        - $ref: '#/components/parameters/RowFormat'
        - $ref: '#/components/parameters/RowLimit'
        - $ref: '#/components/parameters/RowCursor'
      responses:
        '200':
          description: The page. It has fewer than `limit` rows when they are large.
          content:
            application/json:
              schema:
                type: object
                required: [rows, nextCursor]
                properties:
                  rows:
                    type: array
                    items: { $ref: '#/components/schemas/IntegrationRow' }
                  nextCursor: { type: string, nullable: true, description: Null on the last page. }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createRows
      summary: Creates rows. Each needs every required field.
      security: [{ apiKey: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [rows]
              additionalProperties: false
              properties:
                rows:
                  type: array
                  minItems: 1
                  maxItems: 1000
                  items: { $ref: '#/components/schemas/RowInput' }
      responses:
        '200': { $ref: '#/components/responses/RowResults' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateRows
      summary: Changes the given values of existing rows.
      security: [{ apiKey: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [rows]
              additionalProperties: false
              properties:
                rows:
                  type: array
                  minItems: 1
                  maxItems: 1000
                  items: { $ref: '#/components/schemas/RowUpdate' }
      responses:
        '200': { $ref: '#/components/responses/RowResults' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: upsertRows
      summary: Updates the row that has the same value in `keyField`, or creates one.
      security: [{ apiKey: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [keyField, rows]
              additionalProperties: false
              properties:
                keyField: { type: string, description: The name or id of a text or number field. }
                rows:
                  type: array
                  minItems: 1
                  maxItems: 1000
                  items: { $ref: '#/components/schemas/RowInput' }
      responses:
        '200': { $ref: '#/components/responses/RowResults' }
        default: { $ref: '#/components/responses/Error' }

  /v1/workspaces/{workspaceId}/tables/{tableId}/rows/{rowId}:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
      - $ref: '#/components/parameters/TableId'
      - $ref: '#/components/parameters/RowId'
    get:
      operationId: getRow
      summary: Returns one row.
      security: [{ apiKey: [] }]
      parameters:
        - $ref: '#/components/parameters/RowFormat'
      responses:
        '200':
          description: The row.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IntegrationRow' }
        default: { $ref: '#/components/responses/Error' }

  /v1/workspaces/{workspaceId}/tables/{tableId}/deletions:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
      - $ref: '#/components/parameters/TableId'
    post:
      operationId: deleteRows
      summary: Deletes rows. Deleting a deleted row succeeds.
      security: [{ apiKey: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [ids]
              additionalProperties: false
              properties:
                ids:
                  type: array
                  minItems: 1
                  maxItems: 1000
                  items: { type: string }
      responses:
        '200': { $ref: '#/components/responses/RowResults' }
        default: { $ref: '#/components/responses/Error' }

  /v1/workspaces/{workspaceId}/tables/{tableId}/changes:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
      - $ref: '#/components/parameters/TableId'
    get:
      operationId: listRowChanges
      summary: Returns the rows that were created, changed or deleted after `cursor`.
      description: After `cursor_expired`, start again without `cursor`.
      security: [{ apiKey: [] }]
      parameters:
        - $ref: '#/components/parameters/RowFormat'
        - $ref: '#/components/parameters/RowLimit'
        - $ref: '#/components/parameters/RowCursor'
      responses:
        '200':
          description: The changes, in commit order.
          content:
            application/json:
              schema:
                type: object
                required: [changes, hasFieldChanges, cursor, hasMore]
                properties:
                  changes:
                    type: array
                    items: { $ref: '#/components/schemas/RowChange' }
                  hasFieldChanges: { type: boolean }
                  cursor: { type: string, description: Continues behind this page. }
                  hasMore: { type: boolean }
        default: { $ref: '#/components/responses/Error' }

  /v1/workspaces/{workspaceId}/attachments:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
    post:
      operationId: uploadKeyAttachment
      summary: Stores a file of up to 25 MB, for use in a file value.
      description: The other parts must precede `file`. Repeating an `id` returns the first upload.
      security: [{ apiKey: [] }]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                id: { $ref: '#/components/schemas/Id' }
                name: { type: string, maxLength: 255, description: Defaults to the name of `file`. }
                file: { type: string, format: binary }
      responses:
        '200':
          description: The attachment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IntegrationAttachment' }
        default: { $ref: '#/components/responses/Error' }

  /v1/workspaces/{workspaceId}/attachments/{attachmentId}:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
      - $ref: '#/components/parameters/AttachmentId'
    get:
      operationId: getKeyAttachment
      summary: Describes a file of a row, or one that the key uploaded.
      security: [{ apiKey: [] }]
      responses:
        '200':
          description: The attachment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IntegrationAttachment' }
        default: { $ref: '#/components/responses/Error' }

  /v1/workspaces/{workspaceId}/attachments/{attachmentId}/content:
    parameters:
      - $ref: '#/components/parameters/WorkspaceId'
      - $ref: '#/components/parameters/AttachmentId'
    get:
      operationId: downloadKeyAttachment
      summary: Returns the uploaded bytes; `not_found` until uploaded.
      security: [{ apiKey: [] }]
      responses:
        '200': { $ref: '#/components/responses/File' }
        '206': { $ref: '#/components/responses/File' }
        default: { $ref: '#/components/responses/Error' }

  /openapi.yaml:
    get:
      operationId: getApiDescription
      summary: Returns this file.
      security: []
      responses:
        '200':
          description: The OpenAPI description.
          content:
            text/yaml:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer }
    apiKey: { type: http, scheme: bearer, description: A key from the admin console. }

  parameters:
    Search:
      name: search
      in: query
      description: Every word must match, in any case.
      allowReserved: true
      allowEmptyValue: true
      schema: { type: string, maxLength: 200, pattern: '^[^\x00]*$' }
    PageCursor:
      name: cursor
      in: query
      description: The previous page's `nextCursor`.
      schema: { type: string, maxLength: 2000 }
    PageLimit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 200, default: 50 }
    AuditActorId:
      name: actorId
      in: query
      description: The user or API key that acted.
      schema: { $ref: '#/components/schemas/Id' }
    AuditCategory:
      name: category
      in: query
      schema: { $ref: '#/components/schemas/AuditCategory' }
    AuditAction:
      name: action
      in: query
      description: One action, such as `key.revoke`.
      schema: { type: string, pattern: '^[a-zA-Z.]+$' }
    AuditFrom:
      name: from
      in: query
      description: Inclusive.
      allowReserved: true
      schema: { type: string, format: date-time }
    AuditTo:
      name: to
      in: query
      description: Exclusive.
      allowReserved: true
      schema: { type: string, format: date-time }
    WorkspaceId:
      name: workspaceId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    AttachmentId:
      name: attachmentId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    TableId:
      name: tableId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    RowId:
      name: rowId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    # These are strings because the validator refuses `+` for a space in a parameter with `content`.
    RowFilter:
      name: filter
      in: query
      description: >-
        A JSON array of up to 20 `{field, operator, value}`. `field` is a name or an id, and
        `operator` is one of that field's `operators`.
      example: '[{"field":"Status","operator":"isAnyOf","value":["Open"]}]'
      allowReserved: true
      schema: { type: string, default: '[]' }
    RowSort:
      name: sort
      in: query
      description: >-
        A JSON array of up to 5 `{field, direction}`. `direction` is `ascending` (the default) or
        `descending`. Without it, rows come in order of creation.
      example: '[{"field":"Reading","direction":"descending"}]'
      allowReserved: true
      schema: { type: string, default: '[]' }
    TimeZone:
      name: timeZone
      in: query
      description: The IANA time zone in which a filter's days begin.
      allowReserved: true
      schema: { type: string, maxLength: 100, default: UTC }
    RowFormat:
      name: format
      in: query
      description: Whether values use field names and choice labels, or their ids.
      schema: { type: string, enum: [names, ids], default: names }
    RowLimit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 1000, default: 100 }
    RowCursor:
      name: cursor
      in: query
      description: From the previous page.
      schema: { type: string, maxLength: 6000 }

  responses:
    RowResults:
      description: One result per row, in order. A row is written completely or not at all.
      content:
        application/json:
          schema:
            type: object
            required: [failedCount, results]
            properties:
              failedCount: { type: integer }
              results:
                type: array
                items: { $ref: '#/components/schemas/RowResult' }
    File:
      description: The file, or the part of it that a `Range` header names.
      content:
        '*/*':
          schema: { type: string, format: binary }
    Error:
      description: An error. A 429 has a `Retry-After` header.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    SsoSettings:
      description: The settings. They never include the client secret.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/SsoSettings' }
    Profile:
      description: The signed-in user.
      content:
        application/json:
          schema:
            type: object
            required: [user]
            properties:
              user: { $ref: '#/components/schemas/User' }
    Member:
      description: The membership.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Member' }

  schemas:
    Id:
      type: string
      pattern: '^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$'
    OptionalId:
      type: string
      nullable: true
      pattern: '^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$'
    Timestamp:
      type: string
      pattern: '^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$'
    OptionalTimestamp:
      type: string
      nullable: true
      pattern: '^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$'
    Role:
      type: string
      enum: [owner, editor, viewer]
    WorkspaceKind:
      type: string
      enum: [project, client, activity, other]

    Error:
      type: object
      required: [error]
      properties:
        error:
          type: object
          required: [code, message]
          properties:
            code: { type: string }
            message: { type: string, description: Text for the user. }
            detail: { type: string, description: What was wrong with a malformed request. }

    DeviceProperty:
      type: string
      nullable: true
      maxLength: 200
      pattern: '^[^\x00]*$'
    Device:
      type: object
      properties:
        model: { $ref: '#/components/schemas/DeviceProperty' }
        platform: { $ref: '#/components/schemas/DeviceProperty' }
        appVersion: { $ref: '#/components/schemas/DeviceProperty' }

    User:
      type: object
      required:
        [id, email, displayName, isAdmin, emailsNotifications, organization, canCreateWorkspaces]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { type: string }
        displayName: { type: string, nullable: true }
        isAdmin: { type: boolean }
        emailsNotifications: { type: boolean, description: Unread mentions are sent by mail. }
        organization:
          type: object
          nullable: true
          required: [id, name]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            name: { type: string }
        canCreateWorkspaces: { type: boolean }

    SignInResult:
      type: object
      required: [token, user, serverTime]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
        serverTime: { $ref: '#/components/schemas/Timestamp' }

    Member:
      type: object
      required: [id, userId, email, displayName, role, status, isGuest]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/OptionalId' }
        email: { type: string }
        displayName: { type: string, nullable: true }
        role: { $ref: '#/components/schemas/Role' }
        status: { type: string, enum: [invited, active, deactivated, removed] }
        isGuest: { type: boolean, description: Outside the workspace's organization. }

    WorkspaceBase:
      type: object
      required: [id, name, kind, color, templateKey, role, membershipId]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        kind: { $ref: '#/components/schemas/WorkspaceKind' }
        color: { type: string }
        templateKey: { type: string, nullable: true }
        role: { $ref: '#/components/schemas/Role' }
        membershipId: { $ref: '#/components/schemas/Id' }
    WorkspaceSummary:
      allOf:
        - $ref: '#/components/schemas/WorkspaceBase'
        - type: object
          required: [cursor]
          properties:
            cursor: { type: string, description: What a completed pull would return now. }
    Workspace:
      allOf:
        - $ref: '#/components/schemas/WorkspaceBase'
        - type: object
          required: [createdBy, createdAt, updatedBy, updatedAt, integrations]
          properties:
            integrations:
              type: array
              description: The API keys that can appear as `createdBy` or `updatedBy`.
              items:
                type: object
                required: [id, label]
                properties:
                  id: { $ref: '#/components/schemas/Id' }
                  label: { type: string }
            createdBy: { $ref: '#/components/schemas/Id' }
            createdAt: { $ref: '#/components/schemas/Timestamp' }
            updatedBy: { $ref: '#/components/schemas/Id' }
            updatedAt: { $ref: '#/components/schemas/Timestamp' }

    SyncedRecord:
      type: object
      required: [id, createdBy, updatedBy, updatedAt, deletedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        createdBy: { $ref: '#/components/schemas/Id' }
        updatedBy: { $ref: '#/components/schemas/Id' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deletedAt: { $ref: '#/components/schemas/OptionalTimestamp' }
    Table:
      allOf:
        - $ref: '#/components/schemas/SyncedRecord'
        - type: object
          required: [name, position, groupFieldId]
          properties:
            name: { type: string }
            position: { type: integer }
            groupFieldId: { $ref: '#/components/schemas/OptionalId' }
    Field:
      allOf:
        - $ref: '#/components/schemas/SyncedRecord'
        - type: object
          required: [tableId, name, type, required, options, position, revisionId, conversion]
          properties:
            tableId: { $ref: '#/components/schemas/Id' }
            name: { type: string }
            type: { type: string }
            required: { type: boolean }
            options: { type: object, additionalProperties: true }
            position: { type: integer }
            revisionId: { $ref: '#/components/schemas/OptionalId' }
            conversion: { type: object, nullable: true, additionalProperties: true }
    Row:
      allOf:
        - $ref: '#/components/schemas/SyncedRecord'
        - type: object
          required: [tableId, version, createdAt, values]
          properties:
            tableId: { $ref: '#/components/schemas/Id' }
            version: { type: integer }
            createdAt: { $ref: '#/components/schemas/Timestamp' }
            values:
              type: object
              description: By field id.
              additionalProperties: { $ref: '#/components/schemas/Value' }
    Value:
      type: object
      required: [data, updatedAt, updatedBy]
      properties:
        data: { description: Depends on the field's type. Null is a cleared value. }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        updatedBy: { $ref: '#/components/schemas/Id' }

    IdList:
      type: array
      items: { $ref: '#/components/schemas/Id' }
    Revision:
      type: integer
      description: The record's change sequence. Of two copies, the higher one is current.
    Attachment:
      type: object
      required:
        [
          id,
          name,
          mime,
          bytes,
          width,
          height,
          isUploaded,
          hasThumbnail,
          objectKey,
          createdBy,
          createdAt,
          revision,
          deletedAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        workspaceId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        mime: { type: string, description: Detected from the content once it is uploaded. }
        bytes: { type: integer }
        width: { type: integer, nullable: true }
        height: { type: integer, nullable: true }
        isUploaded: { type: boolean }
        hasThumbnail: { type: boolean }
        objectKey: { type: string }
        createdBy: { $ref: '#/components/schemas/Id' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        revision: { $ref: '#/components/schemas/Revision' }
        deletedAt: { $ref: '#/components/schemas/OptionalTimestamp' }
    Message:
      type: object
      required:
        [
          id,
          rowId,
          replyToId,
          authorId,
          body,
          attachmentIds,
          mentions,
          reactions,
          sequence,
          revision,
          sentAt,
          editedAt,
          deletedAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        rowId: { $ref: '#/components/schemas/OptionalId' }
        replyToId: { $ref: '#/components/schemas/OptionalId' }
        authorId: { $ref: '#/components/schemas/Id' }
        body: { type: string, description: A mention is the token `<@userId>`. }
        attachmentIds: { $ref: '#/components/schemas/IdList' }
        mentions: { $ref: '#/components/schemas/IdList' }
        reactions:
          type: object
          description: User ids by emoji.
          additionalProperties: { $ref: '#/components/schemas/IdList' }
        sequence: { type: integer, description: The order of messages. Fixed at creation. }
        revision: { $ref: '#/components/schemas/Revision' }
        sentAt: { $ref: '#/components/schemas/Timestamp' }
        editedAt: { $ref: '#/components/schemas/OptionalTimestamp' }
        deletedAt: { $ref: '#/components/schemas/OptionalTimestamp' }
    ReadMarker:
      type: object
      required: [userId, sequence]
      properties:
        userId: { $ref: '#/components/schemas/Id' }
        sequence: { type: integer, description: The user has read the chat up to this message. }
    Notification:
      type: object
      required: [id, workspaceId, kind, refType, refId, rowId, actorId, read, at, revision]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        workspaceId: { $ref: '#/components/schemas/Id' }
        kind: { type: string, enum: [mention, invite] }
        refType: { type: string, enum: [message, workspace] }
        refId: { $ref: '#/components/schemas/Id' }
        rowId: { $ref: '#/components/schemas/OptionalId' }
        actorId: { $ref: '#/components/schemas/OptionalId' }
        read: { type: boolean }
        at: { $ref: '#/components/schemas/Timestamp' }
        revision: { $ref: '#/components/schemas/Revision' }

    Policy:
      type: object
      required: [allowsGuestInvitations]
      properties:
        allowsGuestInvitations:
          { type: boolean, description: When false only admins invite guests. }
    Person:
      type: object
      required: [id, email, displayName]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { type: string }
        displayName: { type: string, nullable: true }
    AdminOverview:
      type: object
      required:
        [
          organization,
          policy,
          users,
          devices,
          workspaces,
          activeKeyCount,
          lastAuditEntryAt,
          activity,
        ]
      properties:
        organization:
          type: object
          required: [id, name, domain]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            name: { type: string }
            domain: { type: string }
        policy: { $ref: '#/components/schemas/Policy' }
        users:
          type: object
          required:
            [memberCount, guestCount, activeCount, adminCount, deactivatedCount, seenThisWeekCount]
          properties:
            memberCount: { type: integer, description: Includes deactivated members. }
            guestCount: { type: integer, description: Includes deactivated guests. }
            activeCount:
              { type: integer, description: Members and guests that are not deactivated. }
            adminCount: { type: integer }
            deactivatedCount: { type: integer }
            seenThisWeekCount:
              { type: integer, description: Active members seen in the last 7 days. }
        devices:
          type: object
          required: [signedInCount, staleCount]
          properties:
            signedInCount: { type: integer }
            staleCount: { type: integer, description: Not synced for 7 days. }
        workspaces:
          type: object
          required: [count, withGuestsCount, needsOwnerCount, rowCount, storageBytes]
          properties:
            count: { type: integer }
            withGuestsCount: { type: integer }
            needsOwnerCount: { type: integer }
            rowCount: { type: integer }
            storageBytes: { type: integer, description: Uploaded files. }
        activeKeyCount: { type: integer }
        lastAuditEntryAt: { $ref: '#/components/schemas/OptionalTimestamp' }
        activity:
          type: array
          description: The last 30 UTC days, oldest first.
          items:
            type: object
            required: [date, changeCount, messageCount]
            properties:
              date: { type: string, description: YYYY-MM-DD. }
              changeCount: { type: integer, description: Changes to rows and structure. }
              messageCount: { type: integer }
    AdminUser:
      allOf:
        - $ref: '#/components/schemas/Person'
        - type: object
          required: [isAdmin, isGuest, isActive, lastSeenAt, deviceCount]
          properties:
            isAdmin: { type: boolean }
            isGuest: { type: boolean }
            isActive: { type: boolean }
            lastSeenAt: { $ref: '#/components/schemas/OptionalTimestamp' }
            deviceCount:
              { type: integer, nullable: true, description: Null for a guest. So is `lastSeenAt`. }
    AdminUserDetail:
      allOf:
        - $ref: '#/components/schemas/AdminUser'
        - type: object
          required: [workspaces, devices, signedOutDevices]
          properties:
            workspaces:
              type: array
              items:
                type: object
                required: [id, name, kind, color, role, isOnlyOwner]
                properties:
                  id: { $ref: '#/components/schemas/Id' }
                  name: { type: string }
                  kind: { $ref: '#/components/schemas/WorkspaceKind' }
                  color: { type: string }
                  role: { $ref: '#/components/schemas/Role' }
                  isOnlyOwner: { type: boolean, description: No other owner is active. }
            devices:
              type: array
              description: Signed in. Empty for a guest.
              items: { $ref: '#/components/schemas/AdminDevice' }
            signedOutDevices:
              type: array
              description: Signed out by an admin in the last 30 days.
              items: { $ref: '#/components/schemas/AdminDevice' }
    AdminDevice:
      type: object
      required:
        [
          id,
          user,
          model,
          platform,
          appVersion,
          signedInAt,
          lastSyncAt,
          isStale,
          isExpired,
          isCurrent,
          signedOutAt,
          erasedAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        user: { $ref: '#/components/schemas/Person' }
        model: { type: string, nullable: true }
        platform: { type: string, nullable: true }
        appVersion: { type: string, nullable: true }
        signedInAt: { $ref: '#/components/schemas/Timestamp' }
        lastSyncAt: { $ref: '#/components/schemas/Timestamp' }
        isStale: { type: boolean, description: Not synced for 7 days. }
        isExpired: { type: boolean, description: Holds its data but must sign in again. }
        isCurrent: { type: boolean, description: The device that made this request. }
        signedOutAt: { $ref: '#/components/schemas/OptionalTimestamp' }
        erasedAt: { $ref: '#/components/schemas/OptionalTimestamp' }
    ApiKey:
      type: object
      required:
        [id, label, prefix, isReadOnly, workspaces, createdBy, createdAt, lastUsedAt, revokedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        label: { type: string }
        prefix: { type: string, description: The first characters of the key. }
        isReadOnly: { type: boolean }
        workspaces:
          type: array
          nullable: true
          description: Null means all workspaces.
          items:
            type: object
            required: [id, name]
            properties:
              id: { $ref: '#/components/schemas/Id' }
              name: { type: string }
        createdBy: { $ref: '#/components/schemas/Person' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        lastUsedAt: { $ref: '#/components/schemas/OptionalTimestamp' }
        revokedAt: { $ref: '#/components/schemas/OptionalTimestamp' }
    CreatedApiKey:
      allOf:
        - $ref: '#/components/schemas/ApiKey'
        - type: object
          required: [key]
          properties:
            key: { type: string }
    WorkspaceOwner:
      allOf:
        - $ref: '#/components/schemas/Person'
        - type: object
          required: [isActive]
          properties:
            isActive: { type: boolean }
    AdminWorkspace:
      type: object
      required:
        [
          id,
          name,
          kind,
          color,
          owners,
          needsOwner,
          memberCount,
          guestCount,
          tableCount,
          rowCount,
          storageBytes,
          createdAt,
          lastActivityAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        kind: { $ref: '#/components/schemas/WorkspaceKind' }
        color: { type: string }
        owners:
          type: array
          description: Active owners first.
          items: { $ref: '#/components/schemas/WorkspaceOwner' }
        needsOwner: { type: boolean, description: No owner is active. }
        memberCount: { type: integer, description: Excludes guests. }
        guestCount: { type: integer }
        tableCount: { type: integer }
        rowCount: { type: integer }
        storageBytes: { type: integer }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        lastActivityAt: { $ref: '#/components/schemas/Timestamp' }
    SsoProviderInput:
      type: object
      additionalProperties: false
      required: [issuer, clientId]
      properties:
        issuer: { type: string }
        clientId: { type: string }
        clientSecret:
          description: May be omitted while `issuer` and `clientId` are the stored ones.
          type: string
          pattern: '\S'
    SsoSettings:
      type: object
      required: [domain, domainClaim, redirectUri, provider, isRequired]
      properties:
        domain: { type: string }
        domainClaim:
          type: object
          nullable: true
          required: [domain, recordName, recordValue]
          properties:
            domain: { type: string }
            recordName: { type: string }
            recordValue: { type: string }
        redirectUri: { type: string }
        provider:
          type: object
          nullable: true
          additionalProperties: false
          required: [issuer, clientId]
          properties:
            issuer: { type: string }
            clientId: { type: string }
        isRequired: { type: boolean }
    AuditCategory:
      type: string
      enum: [signIn, membership, structure, apiKeys, singleSignOn, administration]
    AuditEntry:
      type: object
      required:
        [
          id,
          at,
          category,
          action,
          actorId,
          actorName,
          actorEmail,
          targetId,
          target,
          workspaceId,
          description,
        ]
      properties:
        id: { type: string }
        at: { $ref: '#/components/schemas/Timestamp' }
        category: { $ref: '#/components/schemas/AuditCategory' }
        action: { type: string }
        actorId: { $ref: '#/components/schemas/OptionalId' }
        actorName: { type: string }
        actorEmail:
          { type: string, nullable: true, description: Null for an API key and for the operator. }
        targetId: { $ref: '#/components/schemas/OptionalId' }
        target: { type: string }
        workspaceId: { $ref: '#/components/schemas/OptionalId' }
        description: { type: string, description: A sentence that starts with `actorName`. }

    ItemResult:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [ok, failed] }
        code:
          type: string
          enum:
            - forbidden
            - conflict
            - row_deleted
            - field_deleted
            - not_found
            - invalid_value
            - invalid_item
            - internal_error
        reason: { type: string, description: Text for the user. }

    PullPage:
      type: object
      required:
        [
          cursor,
          hasMore,
          remainingRowCount,
          serverTime,
          workspace,
          members,
          tables,
          fields,
          rows,
          attachments,
          messages,
          readMarkers,
          notifications,
        ]
      properties:
        cursor: { type: string }
        hasMore: { type: boolean }
        remainingRowCount: { type: integer, description: Rows that follow this page. }
        serverTime: { $ref: '#/components/schemas/Timestamp' }
        workspace: { $ref: '#/components/schemas/Workspace' }
        members:
          type: array
          items: { $ref: '#/components/schemas/Member' }
        tables:
          type: array
          items: { $ref: '#/components/schemas/Table' }
        fields:
          type: array
          items: { $ref: '#/components/schemas/Field' }
        rows:
          type: array
          items: { $ref: '#/components/schemas/Row' }
        attachments:
          type: array
          items: { $ref: '#/components/schemas/Attachment' }
        messages:
          type: array
          items: { $ref: '#/components/schemas/Message' }
        readMarkers:
          type: array
          items: { $ref: '#/components/schemas/ReadMarker' }
        notifications:
          type: array
          items: { $ref: '#/components/schemas/Notification' }

    IntegrationTable:
      type: object
      required: [id, name, rowCount]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        rowCount: { type: integer }
    IntegrationField:
      type: object
      required: [id, name, type, required, options, operators]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        type: { type: string }
        required: { type: boolean }
        options: { type: object, additionalProperties: true }
        operators: { type: array, items: { type: string } }
    IntegrationRow:
      type: object
      required: [id, version, createdAt, updatedAt, updatedBy, values]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        version: { type: integer }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        updatedBy: { $ref: '#/components/schemas/Id' }
        values: { $ref: '#/components/schemas/RowValues' }
    IntegrationAttachment:
      type: object
      required: [id, name, mime, bytes, width, height, isUploaded, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        mime: { type: string }
        bytes: { type: integer }
        width: { type: integer, nullable: true }
        height: { type: integer, nullable: true }
        isUploaded: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    RowValues:
      type: object
      description: By field name or id. A list takes choice labels or ids. Null is an empty value.
      maxProperties: 1000
      additionalProperties: true
    RowInput:
      type: object
      required: [values]
      additionalProperties: false
      properties:
        values: { $ref: '#/components/schemas/RowValues' }
    RowUpdate:
      type: object
      required: [id, values]
      additionalProperties: false
      properties:
        id: { type: string }
        values: { $ref: '#/components/schemas/RowValues' }
    RowChange:
      type: object
      required: [id, deletedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        deletedAt: { $ref: '#/components/schemas/OptionalTimestamp' }
        row: { $ref: '#/components/schemas/IntegrationRow' }
    RowResult:
      type: object
      required: [status, id, values]
      properties:
        status: { type: string, enum: [created, updated, deleted, failed] }
        id: { type: string, nullable: true }
        code: { type: string }
        reason: { type: string }
        values:
          type: object
          description: By the field name or id that was sent.
          additionalProperties: { $ref: '#/components/schemas/ValueResult' }
    ValueResult:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [ok, failed, skipped] }
        code: { type: string }
        reason: { type: string }
