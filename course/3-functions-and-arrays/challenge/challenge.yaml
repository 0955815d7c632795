title: Best sellers
hints:
  - There are three jobs. Check and split one line, keep a total for each product, then rank the totals. Look at `$revenues` with `print_r()` before you start on the third.
  - In `parseSale()`, either `explode()` the line and check the count and each field (`ctype_digit()` helps), or match it against an anchored pattern with three groups.
  - Use the name from `mb_strtolower()` as the key. Add each sale to its total as you would in a tally, with `?? 0` for a new product.
  - Sorting is stable. If you sort by key first and then by value, highest first, tied products stay in order of name.
  - 'Take the top three with `array_slice()`. A name such as `99` becomes an int key, which a slice renumbers unless you pass `preserve_keys: true`. For the amounts, `printf()` gives two decimal places with no thousands separator.'
explanation: |
  `parseSale()` is the only code that knows what a line looks like, and its `null` keeps bad data out of the totals. With the lower-case name as the key, one array both merges the products and adds up their revenue.

  `ksort()` and then `arsort()` settle the ties, because the second sort leaves tied products in the order that the first gave them. Parse, tally, sort and slice: many reports are these same four steps.
cases:
  - name: The sample
    stdin: "Tea,2,300\ncake,1,450\nsoup,two,500\nTEA,1,300\n"
    output: "tea 9.00\ncake 4.50\nSkipped: 1"
  - name: Only the top three by revenue
    stdin: "mint,30,10\nsoup,2,550\nbun,3,150\nlatte,400,340\npie,1,700\nbun,4,150\n"
    output: "latte 1360.00\nsoup 11.00\nbun 10.50\nSkipped: 0"
  - name: Tied products
    stdin: "Wrap,1,600\nbagel,3,200\nScone,2,300\njuice,4,150\n"
    output: "bagel 6.00\njuice 6.00\nscone 6.00\nSkipped: 0"
  - name: Accents and spaces
    stdin: "CAFÉ CRÈME,1,380\n  café crème,2,380  \nÉclair,1,295\n"
    output: "café crème 11.40\néclair 2.95\nSkipped: 0"
  - name: Numbers that are not digits only
    stdin: "tea,-1,300\ntea,1,2.50\nbun,3,99\ntea,2x,300\ntea,1,\n"
    output: "bun 2.97\nSkipped: 4"
  - name: Missing and extra fields
    stdin: "oops\n\n,1,200\npie,1,700,hot\ntoast,2,225\npie,1\n"
    output: "toast 4.50\nSkipped: 5"
  - name: An ice cream called 99
    stdin: "cola,1,220\n99,3,250\n99,1,250\n"
    output: "99 10.00\ncola 2.20\nSkipped: 0"
  - name: Closed all day
    stdin: ''
    output: 'Skipped: 0'
