title: Advanced PHP
summary: Design with classes, test your code and go live.
