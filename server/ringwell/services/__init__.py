"""Business rules. A function that completes a use case commits; its parts do not."""
