title: Fundamentals
summary: Print, store and calculate your first values.
