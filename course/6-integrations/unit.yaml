title: Integrations
summary: Exchange files and JSON, and build and call APIs.
