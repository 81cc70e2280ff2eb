openapi: 3.0.3
info:
  title: Odoledger API
  version: 1.0.0
  description: Accounts, backup and photo storage for the Odoledger app.
paths:
  /health:
    get:
      operationId: getHealth
      description: Checks that PostgreSQL and Redis are reachable. A 503 names the
        one that is not.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`request_too_large`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
components:
  schemas:
    Code:
      enum:
      - malformed_request
      - validation_failed
      - not_found
      - method_not_allowed
      - request_too_large
      - unsupported_media_type
      - server_error
      - service_unavailable
      - not_authenticated
      - invalid_token
      - session_ended
      - invalid_credentials
      - invalid_code
      - code_expired
      - code_attempts_exceeded
      - confirmation_required
      - password_too_short
      - password_too_common
      - too_many_code_requests
      - too_many_code_failures
      - too_many_password_failures
      - mail_unavailable
      - photo_too_large
      - photo_too_many_pixels
      - photo_unsupported_format
      - photo_corrupt
      - photo_quota_exceeded
      - unsupported_protocol_version
      type: string
    Error:
      type: object
      description: The body of every 4xx and 5xx response.
      properties:
        code:
          $ref: '#/components/schemas/Code'
        message:
          type: string
          description: Technical English, not for display.
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
          description: Messages by dotted field path.
      required:
      - code
      - message
    Health:
      type: object
      properties:
        status:
          type: string
          description: Always `ok`; an outage is a 503.
      required:
      - status
