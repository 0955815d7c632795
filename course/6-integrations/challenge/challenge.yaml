title: Payment webhook receiver
database: payments.sql
env: { HOOK_SECRET: demo-secret, NOW: '1800000000' }
files:
  json.php: { from: ../api/json.php }
require:
  - { any: [hash_equals], message: 'Compare the signatures with `hash_equals()`.' }
hints:
  - Write the checks one below another, in the order given. `sendResult()` ends the script, so none of them needs an `else`.
  - Read the body from `php://input` and keep it as text. `hash_hmac()` takes `'sha256'`, then the text to sign, then the secret.
  - The header is a string, so cast it to an int. `abs()` of the difference covers early and late together, and exactly 300 is allowed.
  - Decode into arrays and take out both fields with `?? null`. Broken JSON then fails the same `is_string()` and `is_int()` tests as a missing field.
  - Prepare an INSERT that ends in `ON CONFLICT DO NOTHING`. Afterwards, `rowCount()` tells a new payment from a repeat.
explanation: |
  The signature comes first because nothing else in the request can be believed without it, not even the time. The window then shuts out old recordings, and the shape check protects you from the sender's own mistakes.

  The primary key has the last word on repeats, even if two copies arrive together. A duplicate still gets a 200, since the payment is safely stored and the sender can stop trying.
cases:
  - name: Two payments
    requests:
      - path: /webhook
        headers:
          Content-Type: application/json
          X-Timestamp: '1799999990'
          X-Signature: '291bc1bfe1d8a2799b90d738855ad8e7a5225a54b137cf623ec492c89af794b4'
        body: '{"id":"e1","cents":1250}'
        expect: { status: 200, json: { result: accepted } }
      - path: /webhook
        headers:
          Content-Type: application/json
          X-Timestamp: '1799999990'
          X-Signature: '2627bc4dfb657165e4bde5a9c6888a2ed57d2e1aee8685a71723b5c905698bf5'
        body: '{"id":"e2","cents":1}'
        expect: { status: 200, json: { result: accepted } }
      - { path: /total, expect: { status: 200, json: { total: 1251 } } }
  - name: The same event again
    requests:
      - path: /webhook
        headers:
          Content-Type: application/json
          X-Timestamp: '1799999990'
          X-Signature: '291bc1bfe1d8a2799b90d738855ad8e7a5225a54b137cf623ec492c89af794b4'
        body: '{"id":"e1","cents":1250}'
        expect: { status: 200, json: { result: accepted } }
      - path: /webhook
        headers:
          Content-Type: application/json
          X-Timestamp: '1799999995'
          X-Signature: '865640b387b02f9d7b28fdfa90af11bfb6d27e5c3f86f5ad8e6a4996381e5501'
        body: '{"id":"e1","cents":1250}'
        expect: { status: 200, json: { result: duplicate } }
      - path: /webhook
        headers:
          Content-Type: application/json
          X-Timestamp: '1799999990'
          X-Signature: 'e94206d0f674fc1f81456594f0f29e3017a004219d657f6111539f4c18d42482'
        body: '{"id":"e1","cents":9000}'
        expect: { status: 200, json: { result: duplicate } }
      - { path: /total, expect: { status: 200, json: { total: 1250 } } }
  - name: Forged, altered and unsigned
    requests:
      - path: /webhook
        headers:
          Content-Type: application/json
          X-Timestamp: '1799999990'
          X-Signature: '04384c828e08ec97d35ffacee508ddcc0960fe7594d628c74a513cce2e82e429'
        body: '{"id":"e1","cents":1250}'
        expect: { status: 403, json: { result: bad_signature } }
      - path: /webhook
        headers:
          Content-Type: application/json
          X-Timestamp: '1799999990'
          X-Signature: '291bc1bfe1d8a2799b90d738855ad8e7a5225a54b137cf623ec492c89af794b4'
        body: '{"id":"e1","cents":9250}'
        expect: { status: 403, json: { result: bad_signature } }
      - path: /webhook
        headers:
          Content-Type: application/json
          X-Timestamp: '1799999990'
          X-Signature: '35a3dccd5c6b4572150f0ad508fdae8a6bc58c22cfd86e4110f6b10c35caa49b'
        body: '{"id":"e1","cents":1250}'
        expect: { status: 403, json: { result: bad_signature } }
      - path: /webhook
        headers:
          Content-Type: application/json
        body: '{"id":"e1","cents":1250}'
        expect: { status: 403, json: { result: bad_signature } }
      - { path: /total, expect: { status: 200, json: { total: 0 } } }
  - name: The edges of the time window
    requests:
      - path: /webhook
        headers:
          Content-Type: application/json
          X-Timestamp: '1799999699'
          X-Signature: '6160f4adb6e2c45c5dbf174c941deacc9a2b4270f893037dc23905cf829e9401'
        body: '{"id":"e1","cents":1250}'
        expect: { status: 400, json: { result: expired } }
      - path: /webhook
        headers:
          Content-Type: application/json
          X-Timestamp: '1799999700'
          X-Signature: '2fcac4be609f072057aafacda53f3d3dbdcb3463cb83bae2fab68ff547d63aca'
        body: '{"id":"e1","cents":1250}'
        expect: { status: 200, json: { result: accepted } }
      - path: /webhook
        headers:
          Content-Type: application/json
          X-Timestamp: '1800000301'
          X-Signature: '074d046d547db06f3361b4dac19b7e2bec5831a8772eb595f484d468f2459730'
        body: '{"id":"e2","cents":400}'
        expect: { status: 400, json: { result: expired } }
      - path: /webhook
        headers:
          Content-Type: application/json
          X-Timestamp: '1800000300'
          X-Signature: '22f503d70518a24c72c3d894a585b96ab153546ce4626d720270e093a01ee8f7'
        body: '{"id":"e2","cents":400}'
        expect: { status: 200, json: { result: accepted } }
      - { path: /total, expect: { status: 200, json: { total: 1650 } } }
  - name: Bodies that are not events
    requests:
      - path: /webhook
        headers:
          Content-Type: application/json
          X-Timestamp: '1799999990'
          X-Signature: 'deda4ff04a43058265de20d33ec5c00bf0021e438354ebfbdaf45dd1d32a867e'
        body: '{oops'
        expect: { status: 422, json: { result: bad_body } }
      - path: /webhook
        headers:
          Content-Type: application/json
          X-Timestamp: '1799999990'
          X-Signature: '6df26c242cc8a9381cdd0aa0e81f8fa52992c1147cc02e27ec60f1c3d9d8334c'
        body: '42'
        expect: { status: 422, json: { result: bad_body } }
      - path: /webhook
        headers:
          Content-Type: application/json
          X-Timestamp: '1799999990'
          X-Signature: 'ef90cee282a945d87950f01b2811a3aea3a3aa07d40d7ee5a4a91701dd23d6bd'
        body: '{"cents":500}'
        expect: { status: 422, json: { result: bad_body } }
      - path: /webhook
        headers:
          Content-Type: application/json
          X-Timestamp: '1799999990'
          X-Signature: 'd6b34f262cbc607c2b90af1924b3fb8952dde8ed5de0bdc38e6d352ed430e6bc'
        body: '{"id":7,"cents":500}'
        expect: { status: 422, json: { result: bad_body } }
      - { path: /total, expect: { status: 200, json: { total: 0 } } }
  - name: Wrong amounts
    requests:
      - path: /webhook
        headers:
          Content-Type: application/json
          X-Timestamp: '1799999990'
          X-Signature: 'ec745535037f22c337ed64ce53f3ecaa9fbbc10a946b81a886dcc244ef3b4854'
        body: '{"id":"e2","cents":"5"}'
        expect: { status: 422, json: { result: bad_body } }
      - path: /webhook
        headers:
          Content-Type: application/json
          X-Timestamp: '1799999990'
          X-Signature: 'c41deaa1130621a5f3a6a743790800ff903d74d0c026fe7d6b628c4de78c112f'
        body: '{"id":"e2","cents":0}'
        expect: { status: 422, json: { result: bad_body } }
      - path: /webhook
        headers:
          Content-Type: application/json
          X-Timestamp: '1799999990'
          X-Signature: 'a152333e6cea682ca65f48a7836c4dcbc4930edb48865fe123316c13745cf620'
        body: '{"id":"e2","cents":-300}'
        expect: { status: 422, json: { result: bad_body } }
      - path: /webhook
        headers:
          Content-Type: application/json
          X-Timestamp: '1799999990'
          X-Signature: '4a2336db6ce120cb34ee0b48c2c64ae50b5eb3947c5b76c9649f65271d02c764'
        body: '{"id":"e2","cents":12.5}'
        expect: { status: 422, json: { result: bad_body } }
      - path: /webhook
        headers:
          Content-Type: application/json
          X-Timestamp: '1799999990'
          X-Signature: '88022281f05f2566aaac55ebfcda4c2db3cde95f43ed56a4fc7dc22dc01791ca'
        body: '{"id":"e2","cents":500}'
        expect: { status: 200, json: { result: accepted } }
      - { path: /total, expect: { status: 200, json: { total: 500 } } }
  - name: The first failed check decides
    requests:
      - path: /webhook
        headers:
          Content-Type: application/json
          X-Timestamp: '1799999100'
          X-Signature: '07b4c4509f800f77b63010051d1a6d92e932971f4c7f243cbea5a0c389d7acde'
        body: '{oops'
        expect: { status: 403, json: { result: bad_signature } }
      - path: /webhook
        headers:
          Content-Type: application/json
          X-Timestamp: '1799999100'
          X-Signature: '681619928c0523fd053020cd2e2f43523f2d1b3ba7cf18359ee25efbdb4d9f56'
        body: '{oops'
        expect: { status: 400, json: { result: expired } }
      - path: /webhook
        headers:
          Content-Type: application/json
          X-Timestamp: '1799999990'
          X-Signature: '7bbbbed65c437c812180ef6374a4e61954046b9cfef25e581f6cc06a101427e6'
        body: '{"id":"e1","cents":800}'
        expect: { status: 200, json: { result: accepted } }
      - path: /webhook
        headers:
          Content-Type: application/json
          X-Timestamp: '1799999990'
          X-Signature: 'a923d2be99625ee0da06e7f9e02203fce05ebf3942feba9e7b1267db98de2372'
        body: '{"id":"e1","cents":0}'
        expect: { status: 422, json: { result: bad_body } }
      - { path: /total, expect: { status: 200, json: { total: 800 } } }
  - name: A new secret and an unusual body
    env: { HOOK_SECRET: new-secret }
    requests:
      - path: /webhook
        headers:
          Content-Type: application/json
          X-Timestamp: '1799999990'
          X-Signature: 'e1494354f2cff49f9bae89a5909c1c5626bcac347385f0e24538f499030293b9'
        body: '{"cents": 700, "id": "o''neil/1"}'
        expect: { status: 200, json: { result: accepted } }
      - path: /webhook
        headers:
          Content-Type: application/json
          X-Timestamp: '1799999990'
          X-Signature: '048fbd704fe191a283a333d7c2ff7f1484a45f4b0db07cecce6aa75ff0c8412c'
        body: '{"id":"e2","cents":100}'
        expect: { status: 403, json: { result: bad_signature } }
      - { path: /total, expect: { status: 200, json: { total: 700 } } }
