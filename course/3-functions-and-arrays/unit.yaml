title: Functions and arrays
summary: Name your steps and work with whole collections.
