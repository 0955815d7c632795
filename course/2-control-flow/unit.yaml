title: Control flow
summary: Make a script decide, repeat and stop.
