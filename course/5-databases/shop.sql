-- The Paper Lantern, a stationery shop.
-- Prices are whole cents.

CREATE TABLE products (
  id INTEGER PRIMARY KEY,
  name TEXT NOT NULL UNIQUE,
  category TEXT NOT NULL,
  price INTEGER NOT NULL
    CHECK (price >= 0),
  stock INTEGER NOT NULL DEFAULT 0
    CHECK (stock >= 0)
);

INSERT INTO products VALUES
(1, 'Notebook', 'paper', 650, 40),
(2, 'Fountain pen', 'pens', 2400, 5),
(3, 'Blue ink', 'ink', 800, 12),
(4, 'Artist''s pad', 'paper', 1200, 0),
(5, 'Gel pen', 'pens', 250, 60),
(6, 'Sepia ink', 'ink', 900, 3),
(7, 'Diary', 'paper', 1450, 8),
(8, 'Brush pen', 'pens', 650, 0);

CREATE TABLE customers (
  id INTEGER PRIMARY KEY,
  name TEXT NOT NULL,
  email TEXT NOT NULL UNIQUE,
  city TEXT
);

INSERT INTO customers VALUES
(1, 'Amara Obi',
  'amara@example.com', 'Lagos'),
(2, 'Liam O''Shea',
  'liam@example.com', 'Cork'),
(3, 'Mei Tanaka',
  'mei@example.com', NULL),
(4, 'Inês Costa',
  'ines@example.com', 'Porto'),
(5, 'Ravi Nair',
  'ravi@example.com', 'Cork');

CREATE TABLE orders (
  id INTEGER PRIMARY KEY,
  customer_id INTEGER NOT NULL
    REFERENCES customers (id),
  status TEXT NOT NULL DEFAULT 'new',
  placed_on TEXT NOT NULL
    DEFAULT CURRENT_DATE
);

INSERT INTO orders VALUES
(1, 1, 'sent', '2026-03-02'),
(2, 2, 'sent', '2026-03-15'),
(3, 1, 'paid', '2026-04-01'),
(4, 3, 'new', '2026-04-09'),
(5, 2, 'new', '2026-04-10');

-- price is what one cost on the day.
CREATE TABLE order_items (
  order_id INTEGER NOT NULL
    REFERENCES orders (id)
    ON DELETE CASCADE,
  product_id INTEGER NOT NULL
    REFERENCES products (id),
  quantity INTEGER NOT NULL
    CHECK (quantity > 0),
  price INTEGER NOT NULL,
  PRIMARY KEY (order_id, product_id)
);

INSERT INTO order_items VALUES
(1, 2, 1, 2200),
(1, 3, 2, 800),
(2, 1, 3, 650),
(3, 3, 1, 800),
(3, 4, 1, 1200),
(4, 5, 10, 250),
(5, 1, 1, 650),
(5, 2, 1, 2400);

CREATE TABLE reviews (
  id INTEGER PRIMARY KEY,
  product_id INTEGER NOT NULL
    REFERENCES products (id),
  customer_id INTEGER NOT NULL
    REFERENCES customers (id),
  stars INTEGER NOT NULL
    CHECK (stars BETWEEN 1 AND 5),
  body TEXT
);

INSERT INTO reviews VALUES
(1, 2, 1, 5, 'A joy to write with'),
(2, 1, 2, 4, 'Lies flat'),
(3, 2, 2, 4, NULL),
(4, 5, 3, 2, 'Didn''t last'),
(5, 3, 1, 5, 'Dries fast');
