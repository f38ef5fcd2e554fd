# Read by openapi-typescript, which generates the app's API types from the server's schema.
apis:
  server:
    root: ./server/openapi.yaml
    x-openapi-ts:
      output: ./src/api/schema.d.ts
      default-non-nullable: false
