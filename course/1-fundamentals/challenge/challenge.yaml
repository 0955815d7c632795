title: Split the bill
hints:
  - Work in three parts, and run the script after each. Read all four lines, do the sums in whole cents, and print last.
  - Each `fgets(STDIN)` reads one line. Cast the three numbers with `(int)`. The name needs trimming, and a function for capitals that understands accents.
  - The tip is the bill times the percentage, divided by 100. Pass that through `round()` and cast it to an int before you add it to the bill.
  - With the total in cents, `intdiv()` gives one share and `%` gives the cents left over.
  - 'Divide by 100 only as you print: `printf("Total: %.2f\n", $total / 100);`. The share works in the same way, and the cents left need no dividing.'
explanation: |
  The sums stay in whole cents, and the only rounding happens once, on the tip. `intdiv()` and `%` then split the total so that the shares and the cents left always add up to it exactly. Dividing by 100 is left until `printf()` shows the result.

  Read, work out, print: most of the programs you write from here on will have this shape.
cases:
  - name: An accent and a spare cent
    stdin: "Zoë\n1999\n15\n2\n"
    output: "ZOË\nTotal: 22.99\nEach: 11.49\nCents left: 1"
  - name: An even split
    stdin: "Ana\n4000\n10\n4\n"
    output: "ANA\nTotal: 44.00\nEach: 11.00\nCents left: 0"
  - name: Stray spaces and no tip
    stdin: "  Bo \n1000\n0\n3\n"
    output: "BO\nTotal: 10.00\nEach: 3.33\nCents left: 1"
  - name: On the house
    stdin: "Li\n0\n20\n1\n"
    output: "LI\nTotal: 0.00\nEach: 0.00\nCents left: 0"
  - name: The tip rounds down
    stdin: "Kwame\n2510\n12\n4\n"
    output: "KWAME\nTotal: 28.11\nEach: 7.02\nCents left: 3"
  - name: Half a cent rounds up
    stdin: "de la Peña\n1005\n10\n2\n"
    output: "DE LA PEÑA\nTotal: 11.06\nEach: 5.53\nCents left: 0"
  - name: A wedding party
    stdin: "O'Connor\n248050\n18\n36\n"
    output: "O'CONNOR\nTotal: 2926.99\nEach: 81.30\nCents left: 19"
  - name: More people than cents
    stdin: "Yusuf\n5\n0\n8\n"
    output: "YUSUF\nTotal: 0.05\nEach: 0.00\nCents left: 5"
