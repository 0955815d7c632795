title: PHP for the web
summary: Build a site with forms, sessions and a sign-in.
