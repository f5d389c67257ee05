"""Request and response schemas, from which the OpenAPI file is generated."""
